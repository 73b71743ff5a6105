import { bonds } from './bonds';
import { DIGITAL_ASSETS } from './digital-assets';
import { mutualFunds, offshoreFunds, taxFunds } from './funds';
import { inventedThaiStocks } from './invented-thai-stocks';
import { KNOWN_THAI_STOCKS } from './known-thai-stocks';
import type { SimulatedListing } from './listing';
import { HONG_KONG_STOCKS, US_STOCKS } from './offshore-stocks';
import { ROBO_MODELS, type SimulatedRoboModel } from './robo-models';

export { simulatedListing, type SimulatedListing } from './listing';
export type { SimulatedRoboModel } from './robo-models';

export interface SimulatedCatalog {
  /** In the order that Explore lists them. No two share a symbol. */
  listings: SimulatedListing[];
  roboModels: SimulatedRoboModel[];
}

/** About 3,000 instruments. The seed varies prices and terms, never symbols. */
export function sandboxCatalog(seed = 1): SimulatedCatalog {
  return {
    listings: [
      ...KNOWN_THAI_STOCKS,
      ...inventedThaiStocks(seed),
      ...US_STOCKS,
      ...HONG_KONG_STOCKS,
      ...DIGITAL_ASSETS,
      ...mutualFunds(seed),
      ...taxFunds(seed),
      ...offshoreFunds(seed),
      ...bonds(seed),
    ],
    roboModels: ROBO_MODELS,
  };
}

const MODEL_FUND_NAVS = ROBO_MODELS.flatMap(({ weights }) =>
  weights.map(({ symbol }) => [symbol, '10'] as const),
);

/** Round prices, so that a test's sums can be checked by eye. */
const STANDIN_PRICES = new Map<string, string>([
  ...Object.entries({ PTT: '20', KBANK: '150', ADVANC: '300', AOT: '40', CPALL: '50', TTB: '2' }),
  ...Object.entries({ AAPL: '100', MSFT: '400', '0700': '400', '1810': '40' }),
  ...Object.entries({ BTC: '3000000', ETH: '100000' }),
  ...MODEL_FUND_NAVS,
  ...Object.entries({ 'PIN-SET50-A': '12.3457', 'WAN-HEALTH-E': '10', 'YOM-CLEAN-E': '10' }),
  ...Object.entries({ 'PIN-SET50-RMF': '20', 'WAN-GOV-THAIESG': '10' }),
  ...Object.entries({ 'ALP-WORLD': '25', 'BAL-GBOND': '50' }),
  ...Object.entries({ GOV316A: '1000', PINPW296A: '1010' }),
]);

let standinListings: SimulatedListing[] | undefined;

/** A few instruments of each class, with every fund that the robo models need. */
export function standinCatalog(): SimulatedCatalog {
  standinListings ??= sandboxCatalog().listings.flatMap((listing) => {
    const price = STANDIN_PRICES.get(listing.symbol);
    return price ? [{ ...listing, price }] : [];
  });
  return { listings: standinListings, roboModels: ROBO_MODELS };
}
