import type { StreamEvent } from '@sft/contract';
import { type Bytes, encode } from './outlet';

/** One instrument's quote or book, shared by everyone who subscribes to it. */
export type Channel = number;

export interface ChannelSource {
  eventOf(id: string): StreamEvent | undefined;
  /** Called for the first subscriber; what it returns is called after the last has left. */
  open?(id: string): () => void;
}

export type Channels = ReturnType<ReturnType<typeof createBoard>['channelsFrom']>;

/**
 * What has changed in every channel. Each flush looks at all of a client's channels, so their state
 * lies in flat arrays, which stay in the processor's cache.
 */
export function createBoard() {
  let step = 0;
  const changedAt: number[] = [];
  /** Serialised when first needed after a change. Empty when there is nothing to tell. */
  const encoded: (Bytes | undefined)[] = [];
  const readers: (() => StreamEvent | undefined)[] = [];

  function encodeAnew(channel: Channel) {
    const event = readers[channel]?.();
    return (encoded[channel] = event ? encode(event) : '');
  }

  function channelsFrom(source: ChannelSource) {
    // An entry stays once made: there is at most one for each instrument.
    const entries = new Map<string, { channel: Channel; followers: number; close?(): void }>();

    function entryOf(id: string) {
      if (!entries.has(id)) {
        entries.set(id, { channel: changedAt.push(0) - 1, followers: 0 });
        readers.push(() => source.eventOf(id));
      }
      return entries.get(id)!;
    }

    return {
      join(id: string): Channel {
        const entry = entryOf(id);
        if (entry.followers++ === 0) entry.close = source.open?.(id);
        // What was serialised may have gone stale since, with no change to tell of it.
        encoded[entry.channel] = undefined;
        return entry.channel;
      },

      leave(id: string): void {
        const entry = entryOf(id);
        if (--entry.followers === 0) entry.close?.();
      },

      markChanged(id: string): void {
        const entry = entries.get(id);
        if (!entry?.followers) return;
        changedAt[entry.channel] = ++step;
        encoded[entry.channel] = undefined;
      },
    };
  }

  return {
    channelsFrom,
    /** Rises with every change. */
    step: () => step,
    /** The present state of those channels that changed after the step given. */
    changesOf(channels: readonly Channel[], afterStep: number): Bytes[] {
      const events: Bytes[] = [];
      for (const channel of channels) {
        if (changedAt[channel]! <= afterStep) continue;
        const event = encoded[channel] ?? encodeAnew(channel);
        if (event !== '') events.push(event);
      }
      return events;
    },
  };
}
