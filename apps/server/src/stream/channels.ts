import type { StreamEvent } from '@sft/contract';

/** One instrument's quote or book, shared by everyone who subscribes to it. */
export interface Channel {
  id: string;
  /** The step of the shared counter at which it last changed. */
  changedAt: number;
  /** Its present state, serialised when first needed after a change. Empty when it has none. */
  bytes(): Buffer;
}

export interface ChannelSource {
  eventOf(id: string): StreamEvent | undefined;
  /** Called for the first subscriber; what it returns is called after the last has left. */
  open?(id: string): () => void;
}

export const encode = (event: StreamEvent): Buffer => Buffer.from(JSON.stringify(event));

const NOTHING = Buffer.alloc(0);

export type Channels = ReturnType<typeof createChannels>;

export function createChannels(source: ChannelSource, counter: { step: number }) {
  const channels = new Map<string, ReturnType<typeof openChannel>>();

  function openChannel(id: string) {
    let encoded: Buffer | undefined;
    return {
      id,
      changedAt: 0,
      subscribers: 0,
      close: source.open?.(id),
      bytes() {
        if (encoded) return encoded;
        const event = source.eventOf(id);
        return (encoded = event ? encode(event) : NOTHING);
      },
      forget: () => void (encoded = undefined),
    };
  }

  return {
    join(id: string): Channel {
      const channel = channels.get(id) ?? openChannel(id);
      channels.set(id, channel);
      channel.subscribers++;
      // What was serialised may have gone stale since, with no change to tell of it.
      channel.forget();
      return channel;
    },

    leave(id: string): void {
      const channel = channels.get(id);
      if (!channel || --channel.subscribers > 0) return;
      channels.delete(id);
      channel.close?.();
    },

    markChanged(id: string): void {
      const channel = channels.get(id);
      if (!channel) return;
      channel.changedAt = ++counter.step;
      channel.forget();
    },
  };
}
