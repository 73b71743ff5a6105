import type { Auth } from '../auth';
import type { Bank } from '../bank';
import type { Disclosures } from '../disclosures';
import type { Foundation } from '../foundation';
import type { Secrets, SecretSettings } from '../secrets';
import type { Staff } from '../staff';

export interface KycDeps extends Foundation<SecretSettings> {
  auth: Auth;
  bank: Bank;
  disclosures: Disclosures;
  staff: Staff;
}

export type KycContext = KycDeps & { secrets: Secrets };
