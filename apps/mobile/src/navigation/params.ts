import type { NavigatorScreenParams } from '@react-navigation/native';
import type { CashParams } from '@/screens/cash';
import type { InsightsParams } from '@/screens/insights';
import type { InstrumentParams } from '@/screens/instrument';
import type { NotificationsParams } from '@/screens/notifications';
import type { OnboardingParams } from '@/screens/onboarding';
import type { OrdersParams } from '@/screens/orders';
import type { PlansParams } from '@/screens/plans';
import type { ProfileParams } from '@/screens/profile';
import type { SignInParams } from '@/screens/sign-in';
import type { TicketParams } from '@/screens/ticket';

export type TabName = 'Home' | 'Explore' | 'Plans' | 'Orders';
export type TabParams = Record<TabName, undefined>;
export type DrawerParams = Record<'Tabs', NavigatorScreenParams<TabParams> | undefined>;

export type RootParams = Record<'Main', NavigatorScreenParams<DrawerParams> | undefined> &
  CashParams &
  InsightsParams &
  InstrumentParams &
  NotificationsParams &
  OnboardingParams &
  OrdersParams &
  PlansParams &
  ProfileParams &
  SignInParams &
  TicketParams;
