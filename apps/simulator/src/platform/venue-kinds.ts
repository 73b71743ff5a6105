import type { AssetClass } from '@sft/domain';

/** How the simulator plays an asset class. Its trading rules come from the domain package. */
export interface VenueKind {
  /** A book matches orders; a fund dealer prices them at a day's NAV. */
  dealing: 'book' | 'nav';
  expiresAtClose: boolean;
  /** The size of a day's move, as a share of the price. */
  volatility: number;
  /** What a simulated trader's order is worth, in the venue's currency. */
  orderValue: number;
  /** How often each instrument that nobody watches trades, on average. */
  idleTradesPerMinute: number;
}

const STOCKS: VenueKind = {
  dealing: 'book',
  expiresAtClose: true,
  volatility: 0.016,
  orderValue: 60_000,
  idleTradesPerMinute: 8,
};

const FUNDS: VenueKind = {
  dealing: 'nav',
  expiresAtClose: false,
  volatility: 0.006,
  orderValue: 0,
  idleTradesPerMinute: 0,
};

export const VENUE_KINDS: Record<AssetClass, VenueKind> = {
  th_stock: { ...STOCKS, orderValue: 900_000, idleTradesPerMinute: 4 },
  us_stock: STOCKS,
  hk_stock: { ...STOCKS, orderValue: 400_000 },
  crypto: {
    ...STOCKS,
    expiresAtClose: false,
    volatility: 0.03,
    orderValue: 400_000,
    idleTradesPerMinute: 20,
  },
  fund: FUNDS,
  tax_fund: FUNDS,
  offshore_fund: FUNDS,
  bond: { ...STOCKS, volatility: 0.001, orderValue: 2_000_000, idleTradesPerMinute: 0.5 },
};
