import type { AssetClass } from '@sft/domain';
import type { MessageKey } from '@sft/messages';

export interface Shelf {
  label: MessageKey;
  classes: readonly AssetClass[];
}

/** The seven product tabs. Tax-saving funds are funds too, so that tab can filter for them. */
export const shelves = {
  thai: { label: 'terms.class_th_stock', classes: ['th_stock'] },
  offshore: { label: 'explore.offshoreStocks', classes: ['us_stock', 'hk_stock'] },
  crypto: { label: 'terms.class_crypto', classes: ['crypto'] },
  funds: { label: 'terms.class_fund', classes: ['fund', 'tax_fund'] },
  taxFunds: { label: 'terms.class_tax_fund', classes: ['tax_fund'] },
  offshoreFunds: { label: 'terms.class_offshore_fund', classes: ['offshore_fund'] },
  bonds: { label: 'terms.class_bond', classes: ['bond'] },
} satisfies Record<string, Shelf>;

export type ShelfName = keyof typeof shelves;

export const SHELF_ORDER: readonly ShelfName[] = [
  'thai',
  'offshore',
  'crypto',
  'funds',
  'taxFunds',
  'offshoreFunds',
  'bonds',
];
