import type { Auth } from '../auth';
import type { Bank } from '../bank';
import type { Eligibility } from '../eligibility';
import type { Foundation } from '../foundation';
import type { Keys } from '../keys';
import type { Ledger } from '../ledger';
import type { Rates } from '../rates';

export interface CashDeps extends Foundation {
  auth: Pick<Auth, 'confirm' | 'readUser'>;
  bank: Bank;
  eligibility: Eligibility;
  keys: Keys;
  ledger: Ledger;
  rates: Rates;
}
