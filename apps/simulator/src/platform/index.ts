import { join } from 'node:path';
import { ASSET_CLASSES, type AssetClass, type Calendar } from '@sft/domain';
import type { VenueListing } from './market/instrument';
import { ScriptError } from './script-error';
import { openJournal } from './trading/journal';
import type { SimulatorMode } from './trading/misbehaviour';
import { createVenue, type Venue, type VenueOptions } from './venue';

export interface PlatformOptions extends Pick<VenueOptions, 'clock' | 'token' | 'market' | 'seed'> {
  listings: readonly (VenueListing & { assetClass: AssetClass })[];
  calendarOf(assetClass: AssetClass): Calendar;
  dataDir?: string;
}

type Control<Name extends 'quote' | 'fill' | 'cancel' | 'setSigns'> = Parameters<Venue[Name]>[0];

export type Platform = ReturnType<typeof createPlatform>;

/** A venue for each asset class, and controls that find the right one by symbol or order. */
export function createPlatform({ listings, calendarOf, dataDir, ...shared }: PlatformOptions) {
  const venues = new Map(
    ASSET_CLASSES.map((assetClass) => [
      assetClass,
      createVenue({
        ...shared,
        assetClass,
        listings: listings.filter((listing) => listing.assetClass === assetClass),
        calendar: calendarOf(assetClass),
        journal: dataDir ? openJournal(join(dataDir, `${assetClass}.jsonl`)) : undefined,
      }),
    ]),
  );
  const all = [...venues.values()];

  function venueListing(symbol: string): Venue {
    const venue = all.find((candidate) => candidate.quoteOf(symbol));
    if (!venue) throw new ScriptError('unknown_symbol', symbol);
    return venue;
  }

  function venueHolding(orderId: string): Venue {
    const venue = all.find((candidate) => candidate.order(orderId));
    if (!venue) throw new ScriptError('unknown_order', orderId);
    return venue;
  }

  return {
    venues,
    quote: (control: Control<'quote'>) => venueListing(control.symbol).quote(control),
    setSigns: (control: Control<'setSigns'>) => venueListing(control.symbol).setSigns(control),
    fill: (control: Control<'fill'>) => venueHolding(control.orderId).fill(control),
    cancel: (control: Control<'cancel'>) => venueHolding(control.orderId).cancel(control),
    setMode: (mode: SimulatorMode) => all.forEach((venue) => venue.setMode(mode)),
    disconnect: (role?: 'trading' | 'market_data') =>
      all.forEach((venue) => venue.disconnect(role)),
    emit: (assetClass: AssetClass, ...messages: unknown[]) =>
      venues.get(assetClass)?.emit(...messages),
    /** Call after moving the clock: phases change, day orders expire and prices are confirmed. */
    advance: () => all.forEach((venue) => venue.advance()),
    step: () => all.forEach((venue) => venue.step()),
    order: (orderId: string) => all.map((venue) => venue.order(orderId)).find(Boolean),
    orders: () => all.flatMap((venue) => venue.orders()),
  };
}
