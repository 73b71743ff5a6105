import { blankListing, type Listing } from '@sft/contract';
import { floorToTick, tickTableFor } from '@sft/domain';

export interface SimulatedListing extends Listing {
  /** The starting price and first previous close. */
  price: string;
}

type Essentials = Pick<SimulatedListing, 'assetClass' | 'symbol' | 'name' | 'nameTh' | 'price'>;

const TICK_TABLE_DAY = '2027-01-01';

/** Fills in the defaults of the class, and puts the price on its grid. */
export function simulatedListing(fields: Essentials & Partial<Listing>): SimulatedListing {
  const ticks = tickTableFor(fields.assetClass, TICK_TABLE_DAY);
  return {
    ...blankListing(fields.assetClass, fields.symbol),
    ...fields,
    simulated: true,
    price: floorToTick(ticks, fields.price).toString(),
  };
}
