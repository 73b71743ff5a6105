import type { CashCurrency } from '@sft/contract';
import type { Area } from '@/navigation/area';
import { CashScreen } from './CashScreen';
import { ConvertScreen } from './ConvertScreen';
import { StatementScreen } from './StatementScreen';
import { TransferScreen } from './TransferScreen';
import { TransferStatusScreen } from './TransferStatusScreen';

export type CashParams = {
  Cash: undefined;
  Transfer: { direction: 'deposit' | 'withdraw'; currency?: CashCurrency };
  /** `currency` is the one to sell. */
  Convert: { currency?: CashCurrency } | undefined;
  TransferStatus: { transferId: string };
  Statement: undefined;
};

export const cashScreens: Area<CashParams> = {
  Cash: { component: CashScreen, path: 'cash' },
  Transfer: { component: TransferScreen, path: 'transfer/:direction', enter: 'bottom' },
  Convert: { component: ConvertScreen, path: 'convert', enter: 'bottom' },
  TransferStatus: { component: TransferStatusScreen, path: 'transfers/:transferId' },
  Statement: { component: StatementScreen, path: 'statement' },
};
