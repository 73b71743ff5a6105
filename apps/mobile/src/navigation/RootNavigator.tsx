import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { UnsettledRequests } from '@/components/confirmation';
import { BeneathSheets, Header } from '@/components/ui';
import { useT } from '@/i18n';
import { CrashBoundary } from '@/shell/CrashBoundary';
import { useUserId } from '@/stores/session';
import { usePalette, useScheme } from '@/theme';
import { linking } from './linking';
import { MainNavigator } from './MainNavigator';
import { stackScreens } from './screens';

const Stack = createNativeStackNavigator();

const guardFromCrash = ({ children }: { children: ReactNode }) => (
  <CrashBoundary header={<Header />}>{children}</CrashBoundary>
);

export function RootNavigator() {
  const t = useT();
  const signedIn = useUserId() !== null;
  const palette = usePalette();
  const reducedMotion = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.page, card: palette.page },
  };
  const allowed = stackScreens.filter(
    ([, { access }]) => access === 'any' || (access === 'signed-out') !== signedIn,
  );
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('ui.appName') }}
    >
      <BottomSheetModalProvider>
        <BeneathSheets>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {/* The key closes every screen when the session starts or ends. */}
            <Stack.Group navigationKey={signedIn ? 'signed-in' : 'signed-out'}>
              {signedIn && <Stack.Screen name="Main" component={MainNavigator} />}
              {allowed.map(([name, { component, enter }]) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={component}
                  layout={guardFromCrash}
                  options={{
                    animation: reducedMotion ? 'fade' : enter ? 'slide_from_bottom' : 'default',
                  }}
                />
              ))}
            </Stack.Group>
          </Stack.Navigator>
        </BeneathSheets>
        {signedIn && <UnsettledRequests />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
