import type { Side } from '@sft/domain';
import type { Option } from '@/components/ui';
import type { Translate } from '@/i18n';

/** Buying and selling differ in colour as well as word, since the wrong side is a costly slip. */
export const SIDE_LOOKS = {
  buy: { ink: 'gain', button: 'gain' },
  sell: { ink: 'loss', button: 'danger' },
} as const;

export const sideOptions = (t: Translate): Option<Side>[] => [
  { value: 'buy', label: t('orders.buy') },
  { value: 'sell', label: t('orders.sell') },
];
