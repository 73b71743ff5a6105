import { cashScreens } from '@/screens/cash';
import { insightsScreens } from '@/screens/insights';
import { instrumentScreens } from '@/screens/instrument';
import { notificationsScreens } from '@/screens/notifications';
import { onboardingScreens } from '@/screens/onboarding';
import { ordersScreens } from '@/screens/orders';
import { plansScreens } from '@/screens/plans';
import { profileScreens } from '@/screens/profile';
import { signInScreens } from '@/screens/sign-in';
import { ticketScreens } from '@/screens/ticket';
import type { ScreenEntry } from './area';

/** Sign-in comes first: the first screen that a signed-out user may see is where they start. */
export const stackScreens = Object.entries<ScreenEntry>({
  ...signInScreens,
  ...onboardingScreens,
  ...instrumentScreens,
  ...ticketScreens,
  ...ordersScreens,
  ...plansScreens,
  ...cashScreens,
  ...insightsScreens,
  ...notificationsScreens,
  ...profileScreens,
});
