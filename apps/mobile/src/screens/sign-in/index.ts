import type { Area } from '@/navigation/area';
import { SavedPortfolioScreen } from './SavedPortfolioScreen';
import { SignInScreen } from './SignInScreen';

export type SignInParams = {
  SignIn: undefined;
  SavedPortfolio: undefined;
};

export const signInScreens: Area<SignInParams> = {
  SignIn: { component: SignInScreen, path: 'sign-in', access: 'signed-out' },
  SavedPortfolio: { component: SavedPortfolioScreen, path: 'saved', access: 'signed-out' },
};
