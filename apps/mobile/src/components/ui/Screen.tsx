import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope, useScheme } from '@/theme';
import { useBottomClearance } from './use-bottom-clearance';
import { usePullToRefresh } from './use-pull-to-refresh';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Turn it off around a list, which scrolls and pads itself. */
  scroll?: boolean;
  padded?: boolean;
  onRefresh?: () => unknown;
  /** Uses the dark palette in both themes. */
  dark?: boolean;
  /** Leaves room for the floating tab bar. */
  inTabs?: boolean;
  testID?: string;
  children?: ReactNode;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });

export function Screen({ dark, ...props }: ScreenProps) {
  const appScheme = useScheme();
  const scheme = dark ? 'dark' : appScheme;
  const focused = useIsFocused();
  return (
    <ThemeScope scheme={scheme}>
      {focused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <Frame {...props} />
    </ThemeScope>
  );
}

function Frame(props: ScreenProps) {
  const { header, footer, scroll = true, padded = scroll, onRefresh, inTabs, children } = props;
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance(inTabs);
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <View className="flex-1 bg-page" testID={props.testID}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the room left for it is given back.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {header}
        {scroll ? (
          <ScrollView
            // A page of text alone must be scrollable from a keyboard.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.grow, { paddingBottom: footer ? 16 : clearance }]}
          >
            <View className={clsx('grow gap-4 pt-2', padded && 'px-gutter')}>{children}</View>
          </ScrollView>
        ) : (
          <View className={clsx('flex-1', padded && 'px-gutter')}>{children}</View>
        )}
        {footer ? (
          <View className="gap-2 px-gutter pt-2" style={{ paddingBottom: insets.bottom + 12 }}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
