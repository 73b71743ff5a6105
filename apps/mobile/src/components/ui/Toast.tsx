import { durationsMs } from '@sft/tokens';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { screenReader } from '@/device/screen-reader';
import { useFailureText } from '@/i18n';
import { ThemeScope } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const kinds = {
  success: { icon: CheckCircleIcon, tone: 'gain' },
  error: { icon: WarningCircleIcon, tone: 'loss' },
  info: { icon: InfoIcon, tone: 'link' },
} as const;

const SHOWN_MS = { success: 4000, info: 4000, error: 8000 };

const useToast = create<{ toast?: { text: string; kind: keyof typeof kinds } }>(() => ({}));

export function showToast(text: string, kind: keyof typeof kinds = 'info'): void {
  useToast.setState({ toast: { text, kind } });
  screenReader.announce(text);
}

/** For a mutation's `onError`. */
export function useFailureToast(): (failure: unknown) => void {
  const failureText = useFailureText();
  return (failure) => showToast(failureText(failure), 'error');
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'none' },
});

export function ToastHost() {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: undefined }), SHOWN_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { top: top + 8 }]}>
      {toast && (
        <Animated.View
          entering={FadeIn.duration(durationsMs.enter)}
          exiting={FadeOut.duration(durationsMs.exit)}
        >
          <ThemeScope scheme="dark" className="max-w-full">
            <View className="flex-row items-center gap-2 rounded-sheet border border-rule bg-well px-4 py-3">
              <Icon {...kinds[toast.kind]} size={20} weight="fill" />
              <Text variant="label" className="shrink">
                {toast.text}
              </Text>
            </View>
          </ThemeScope>
        </Animated.View>
      )}
    </View>
  );
}
