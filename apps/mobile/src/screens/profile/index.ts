import type { Area } from '@/navigation/area';
import { BankAccountScreen } from './BankAccountScreen';
import { DeletionScreen } from './DeletionScreen';
import { DisclosuresScreen } from './DisclosuresScreen';
import { PasswordScreen } from './PasswordScreen';
import { PhoneNumberScreen } from './PhoneNumberScreen';
import { ProfileScreen } from './ProfileScreen';
import { RecoveryScreen } from './RecoveryScreen';
import { RiskRetakeScreen } from './RiskRetakeScreen';

export type ProfileParams = {
  Profile: undefined;
  RiskRetake: undefined;
  PhoneNumber: undefined;
  BankAccount: undefined;
  Password: undefined;
  Disclosures: undefined;
  Deletion: undefined;
  Recovery: undefined;
};

export const profileScreens: Area<ProfileParams> = {
  Profile: { component: ProfileScreen, path: 'profile' },
  RiskRetake: { component: RiskRetakeScreen, path: 'profile/risk' },
  PhoneNumber: { component: PhoneNumberScreen, path: 'profile/phone' },
  BankAccount: { component: BankAccountScreen, path: 'profile/bank' },
  Password: { component: PasswordScreen, path: 'profile/password' },
  Disclosures: { component: DisclosuresScreen, path: 'profile/disclosures' },
  Deletion: { component: DeletionScreen, path: 'profile/delete' },
  Recovery: { component: RecoveryScreen, path: 'recovery', access: 'any' },
};
