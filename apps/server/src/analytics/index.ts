import { routes } from '@sft/contract';
import { stockAnalysisSchema, stockScreenSchema } from '@sft/contract/protocols';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import type { Catalog } from '../catalog';
import type { Feature, Foundation } from '../foundation';
import { ApiError } from '../http';

const TIMEOUT_MS = 4_000;
const KEPT_MS = 5_000;
const MAX_KEPT_ANSWERS = 2_000;

export interface AnalyticsSettings {
  url: string;
  apiKey: string;
}

export interface AnalyticsDeps extends Foundation<{ analytics?: AnalyticsSettings }> {
  catalog: Catalog;
}

/** Relays the analytics service. Nothing else depends on it, so trading goes on when it is down. */
export function createAnalytics({ catalog, settings, log }: AnalyticsDeps): Feature {
  /** Reads one kind of answer, which is null for a 404. A crowd asking the same makes one call. */
  function readerOf<Answer>(schema: z.ZodType<Answer>) {
    const kept = new LRUCache<string, { answer: Answer | null }, AnalyticsSettings>({
      max: MAX_KEPT_ANSWERS,
      ttl: KEPT_MS,
      ignoreFetchAbort: true,
      async fetchMethod(path, _old, { context: { url, apiKey } }) {
        const response = await fetch(url.replace(/\/$/, '') + path, {
          headers: { authorization: `Bearer ${apiKey}` },
          signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        if (response.ok) return { answer: schema.parse(await response.json()) };
        await response.body?.cancel();
        if (response.status === 404) return { answer: null };
        throw new Error(`The analytics service answered ${response.status}`);
      },
    });
    return async (path: string) => {
      if (!settings.analytics) throw new ApiError(503, 'analytics_unavailable');
      const { answer } = await kept
        .forceFetch(path, { context: settings.analytics })
        .catch((err: unknown) => {
          log.warn({ err }, 'the analytics service failed');
          throw new ApiError(503, 'analytics_unavailable');
        });
      return answer;
    };
  }

  const readAnalysis = readerOf(stockAnalysisSchema);
  const readScreen = readerOf(stockScreenSchema);

  return {
    routes(api) {
      api.serve(routes.getAnalysis, async ({ params }) => {
        const { id, assetClass, symbol } = catalog.require(params.id);
        const analysis =
          assetClass === 'th_stock' &&
          (await readAnalysis(`/stocks/${encodeURIComponent(symbol)}`));
        if (!analysis) throw new ApiError(404, 'no_analysis');
        return { ...analysis, instrumentId: id };
      });

      api.serve(routes.getScreen, async ({ params }) => {
        const screen = await readScreen(`/screens/${params.screen}`);
        if (!screen) throw new ApiError(503, 'analytics_unavailable');
        const items = screen.items.flatMap(({ symbol, value }) => {
          const instrument = catalog.find('th_stock', symbol);
          return instrument ? [{ instrument, value }] : [];
        });
        return { items, asOf: screen.asOf };
      });
    },
  };
}
