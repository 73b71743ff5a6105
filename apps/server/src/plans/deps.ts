import type { Wording } from '@sft/messages';
import type { Auth } from '../auth';
import type { Catalog } from '../catalog';
import type { Eligibility } from '../eligibility';
import type { Foundation } from '../foundation';
import type { Keys } from '../keys';
import type { Ledger } from '../ledger';
import type { Notifications } from '../notifications';
import type { Orders } from '../orders';
import type { Quotes } from '../quotes';

export interface PlansDeps extends Foundation {
  auth: Pick<Auth, 'confirm'>;
  catalog: Catalog;
  content: {
    publishedTheme(id: string): Promise<{ title: Wording; instrumentIds: string[] } | null>;
  };
  eligibility: Eligibility;
  keys: Keys;
  ledger: Ledger;
  notifications: Notifications;
  orders: Pick<Orders, 'placeInBook' | 'cancelAll'>;
  quotes: Quotes;
}
