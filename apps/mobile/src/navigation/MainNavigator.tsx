import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator, useDrawerStatus } from '@react-navigation/drawer';
import { Fragment, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { connectStream } from '@/api/stream';
import { Coverable } from '@/components/ui';
import { useT } from '@/i18n';
import { ExploreScreen } from '@/screens/explore/ExploreScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { usePush } from '@/screens/notifications/use-push';
import { ordersTab } from '@/screens/orders';
import { plansTab } from '@/screens/plans';
import { useLanguageSync } from '@/shell/use-language-sync';
import { usePalette } from '@/theme';
import { DrawerMenu } from './DrawerMenu';
import type { DrawerParams, TabParams } from './params';
import { StillDrawer } from './StillDrawer';
import { TabBar } from './TabBar';
import { useOnboardingGate } from './use-onboarding-gate';
import { useFollowWaitingLink } from './waiting-link';

const Drawer = createDrawerNavigator<DrawerParams>();
const Tabs = createBottomTabNavigator<TabParams>();

function TabNavigator() {
  return (
    <Coverable covered={useDrawerStatus() === 'open'} className="flex-1">
      <Tabs.Navigator
        // On the web this is what hides the tabs behind the current one from the keyboard.
        detachInactiveScreens
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Explore" component={ExploreScreen} />
        <Tabs.Screen name="Plans" component={plansTab} />
        <Tabs.Screen name="Orders" component={ordersTab} />
      </Tabs.Navigator>
    </Coverable>
  );
}

/** Lies at the foot of the stack for as long as the user is signed in, and runs what lasts that long. */
export function MainNavigator() {
  const t = useT();
  const palette = usePalette();
  const still = useReducedMotion();
  const Panel = still ? StillDrawer : Fragment;
  useEffect(() => connectStream(), []);
  useFollowWaitingLink();
  useOnboardingGate();
  useLanguageSync();
  usePush();
  return (
    <Drawer.Navigator
      drawerContent={(props) => (
        <Panel>
          <DrawerMenu close={() => props.navigation.closeDrawer()} />
        </Panel>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: 304, backgroundColor: still ? 'transparent' : palette.raised },
        swipeEnabled: !still,
        overlayAccessibilityLabel: t('navigation.closeMenu'),
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
