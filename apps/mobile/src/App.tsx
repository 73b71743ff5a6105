import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/cache';
import { ToastHost } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashBoundary } from '@/shell/CrashBoundary';
import { PhoneColumn } from '@/shell/PhoneColumn';
import { PrivacyCover } from '@/shell/PrivacyCover';
import { useAppScheme } from '@/shell/use-app-scheme';
import { useStartup } from '@/shell/use-startup';
import { ThemeScope } from '@/theme';

void preventAutoHideAsync();

export function App() {
  const ready = useStartup();
  const scheme = useAppScheme();
  const language = useLanguage();

  useEffect(() => {
    // A browser breaks Thai lines, and a screen reader picks its voice, by the page's language.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeScope scheme={scheme}>
              <PhoneColumn>
                <CrashBoundary>
                  <RootNavigator />
                </CrashBoundary>
                <ToastHost />
                <PrivacyCover />
              </PhoneColumn>
            </ThemeScope>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
