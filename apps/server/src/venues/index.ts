import type { AssetClass } from '@sft/domain';
import type { Logger } from 'pino';
import { openLink, type LinkOptions, type VenueEndpoint, type VenueLink } from './link';
import { webSocketTransport, type VenueTransport } from './transport';

export { VenueFailure } from './failure';
export type { LinkOptions, VenueEndpoint, VenueLink } from './link';
export type { Connection, ConnectionHandlers, VenueTransport } from './transport';

export interface VenueSettings {
  /** An asset class without an endpoint is unavailable. */
  endpoints: Partial<Record<AssetClass, VenueEndpoint>>;
  /** WebSockets and real timers unless given. */
  transport?: VenueTransport;
}

export interface VenuesDeps {
  log: Pick<Logger, 'child'>;
  settings: { venues: VenueSettings };
}

export type Venues = ReturnType<typeof createVenues>;

export function createVenues({ log, settings }: VenuesDeps) {
  const { endpoints, transport = webSocketTransport } = settings.venues;
  const links = new Set<VenueLink>();

  return {
    isConfigured: (assetClass: AssetClass) => endpoints[assetClass] !== undefined,

    /** Starts dialling at once, and keeps the link up until it is closed. */
    open(assetClass: AssetClass, options: LinkOptions): VenueLink {
      const endpoint = endpoints[assetClass];
      if (!endpoint) throw new Error(`No venue is configured for ${assetClass}`);
      const link = openLink(
        {
          endpoint,
          transport,
          log: log.child({ venue: assetClass, role: options.role }),
          onClosed: () => links.delete(link),
        },
        options,
      );
      links.add(link);
      return link;
    },

    /** The `ping` barrier on every open link; true when all of them answered. */
    async ping(): Promise<boolean> {
      const answered = await Promise.all([...links].map((link) => link.ping()));
      return answered.every(Boolean);
    },

    async stop(): Promise<void> {
      for (const link of links) link.close();
    },
  };
}
