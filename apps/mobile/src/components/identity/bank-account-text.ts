import type { BankLink } from '@sft/contract';
import { findBank } from '@sft/domain';

/** "KBANK •••• 7890" */
export const bankAccountText = ({ bankCode, accountMasked }: BankLink): string =>
  `${findBank(bankCode)?.shortName ?? bankCode} ${accountMasked}`;
