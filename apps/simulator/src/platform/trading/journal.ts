import { appendFileSync, existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { PlatformMessage } from '@sft/contract/protocols';
import type { PlatformOrder } from './order';

/** What a venue must remember across a restart. */
export interface SavedVenue {
  /** When prices stood at their listed values, which fixes every price curve. */
  listedAt: number | null;
  epoch: number;
  orders: Map<string, PlatformOrder>;
}

type Entry =
  | { listedAt: number | null }
  | { epoch: number }
  /** The order as it now stands, with only the fills that no earlier entry has. */
  | { order: PlatformOrder };

export interface Journal {
  saved: SavedVenue;
  note(fact: { listedAt: number } | { epoch: number }): void;
  noteOrder(order: PlatformOrder, fill?: PlatformMessage<'fill'>): void;
  /** Called before anything noted is told to a client. */
  flush(): void;
}

const nothingSaved = (): SavedVenue => ({ listedAt: null, epoch: 0, orders: new Map() });
const lineOf = (entry: Entry) => `${JSON.stringify(entry)}\n`;

function replay(text: string): SavedVenue {
  const saved = nothingSaved();
  // What follows the last line break is a write that a kill cut short, and that nobody was told of.
  for (const line of text.split('\n').slice(0, -1)) {
    const entry: Entry = JSON.parse(line);
    if ('order' in entry) {
      const { order } = entry;
      const fills = saved.orders.get(order.place.orderId)?.fills ?? [];
      saved.orders.set(order.place.orderId, { ...order, fills: fills.concat(order.fills) });
    } else Object.assign(saved, entry);
  }
  return saved;
}

export function forgetfulJournal(): Journal {
  return { saved: nothingSaved(), note() {}, noteOrder() {}, flush() {} };
}

/** An append-only file, compacted at each start. It survives a killed process, not a power cut. */
export function openJournal(file: string): Journal {
  const saved = existsSync(file) ? replay(readFileSync(file, 'utf8')) : nothingSaved();
  const { listedAt, epoch, orders } = saved;
  const entries = [{ listedAt }, { epoch }, ...[...orders.values()].map((order) => ({ order }))];
  writeFileSync(`${file}.new`, entries.map(lineOf).join(''));
  renameSync(`${file}.new`, file);

  let unwritten = '';
  return {
    saved,
    note: (fact) => (unwritten += lineOf(fact)),
    noteOrder: (order, fill) =>
      (unwritten += lineOf({ order: { ...order, fills: fill ? [fill] : [] } })),
    flush() {
      if (unwritten) appendFileSync(file, unwritten);
      unwritten = '';
    },
  };
}
