import type { PlatformMessage } from '@sft/contract/protocols';
import type { SavedPrice } from './saved-prices';

/** A whole quote goes out again this often, well before the app would grey it at 60 s. */
const ANNOUNCE_AGAIN_MS = 20_000;

export type Reference = PlatformMessage<'reference'>;

export interface Price {
  instrumentId: string;
  price: string;
  previousClose: string;
  /** When the venue last traded or confirmed it. */
  asOfMs: number;
  /** When the venue last sent it; null for a saved price that no venue has sent to this process. */
  tickAtMs: number | null;
  announcedAsOfMs: number;
}

export interface PriceListeners {
  /** Every accepted tick. */
  onTick(instrumentId: string, price: string): void;
  /** More than a tick has changed the instrument's quote. */
  onChange(instrumentId: string): void;
}

export type Prices = ReturnType<typeof createPrices>;

/** The latest price and reference data of each instrument. */
export function createPrices({ onTick, onChange }: PriceListeners) {
  const prices = new Map<string, Price>();
  const references = new Map<string, Reference>();
  const unsaved = new Set<Price>();

  function announce(entry: Price) {
    entry.announcedAsOfMs = entry.asOfMs;
    onChange(entry.instrumentId);
  }

  return {
    get: (instrumentId: string) => prices.get(instrumentId),
    referenceOf: (instrumentId: string) => references.get(instrumentId),
    instrumentIds: () => prices.keys(),

    /** A tick older than the last one is ignored. */
    tick(instrumentId: string, price: string, previousClose: string, atMs: number): void {
      let entry = prices.get(instrumentId);
      if (!entry) {
        entry = {
          instrumentId,
          price,
          previousClose,
          asOfMs: 0,
          tickAtMs: null,
          announcedAsOfMs: 0,
        };
        prices.set(instrumentId, entry);
      }
      if (entry.tickAtMs !== null && atMs < entry.tickAtMs) return;
      const isOnlyATick =
        entry.tickAtMs !== null &&
        entry.previousClose === previousClose &&
        atMs - entry.announcedAsOfMs < ANNOUNCE_AGAIN_MS;
      entry.asOfMs = entry.tickAtMs === null ? atMs : Math.max(entry.asOfMs, atMs);
      entry.tickAtMs = atMs;
      entry.price = price;
      entry.previousClose = previousClose;
      unsaved.add(entry);
      onTick(instrumentId, price);
      if (!isOnlyATick) announce(entry);
    },

    confirm(instrumentIds: Iterable<string>, atMs: number): void {
      for (const instrumentId of instrumentIds) {
        const entry = prices.get(instrumentId);
        if (!entry || atMs <= entry.asOfMs) continue;
        entry.asOfMs = atMs;
        if (atMs - entry.announcedAsOfMs >= ANNOUNCE_AGAIN_MS) announce(entry);
      }
    },

    setReference(instrumentId: string, reference: Reference): void {
      references.set(instrumentId, reference);
      onChange(instrumentId);
    },

    /** Fills the gaps: a price that a venue has sent to this process is kept. */
    restore(saved: SavedPrice[]): void {
      for (const { asOf, ...price } of saved) {
        if ((prices.get(price.instrumentId)?.tickAtMs ?? null) !== null) continue;
        const asOfMs = asOf.getTime();
        prices.set(price.instrumentId, {
          ...price,
          asOfMs,
          tickAtMs: null,
          announcedAsOfMs: asOfMs,
        });
        onChange(price.instrumentId);
      }
    },

    /** Hands `save` what has ticked since the last time, and keeps it for next time on failure. */
    async saveWith(save: (prices: SavedPrice[]) => Promise<void>): Promise<void> {
      const entries = [...unsaved];
      if (entries.length === 0) return;
      unsaved.clear();
      try {
        await save(entries.map((entry) => ({ ...entry, asOf: new Date(entry.asOfMs) })));
      } catch (error) {
        for (const entry of entries) unsaved.add(entry);
        throw error;
      }
    },
  };
}
