import { formatMoney } from '@sft/domain';
import { usePreferences } from '@/stores/preferences';

const masked: typeof formatMoney = () => '••••••';

/** `formatMoney`, or dots while the user hides their balances. */
export const useMoneyText = (): typeof formatMoney =>
  usePreferences((state) => state.hideBalances) ? masked : formatMoney;
