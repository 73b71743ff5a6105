import type { Area } from '@/navigation/area';
import { OnboardingScreen } from './OnboardingScreen';

export type OnboardingParams = {
  Onboarding: undefined;
};

export const onboardingScreens: Area<OnboardingParams> = {
  Onboarding: { component: OnboardingScreen, path: 'onboarding' },
};
