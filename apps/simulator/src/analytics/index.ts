import { STOCK_SCREENS, type StockScreen } from '@sft/contract';
import type { StockAnalysis, StockScreenResult } from '@sft/contract/protocols';
import type { FastifyPluginAsync } from 'fastify';
import type { SimulatedListing } from '../catalog';
import { drawFor } from '../catalog/draw';
import { readingOf } from './reading';

const SCREEN_LENGTH = 20;

export interface SimulatedAnalyticsOptions {
  listings: readonly Pick<SimulatedListing, 'assetClass' | 'symbol' | 'price'>[];
  apiKey: string;
  quoteOf(symbol: string): { price: string; previousClose: string } | undefined;
  now(): Date;
}

/** Earnings, book value and dividend per share, fixed by the starting price. */
function companyOf({ symbol, price }: Pick<SimulatedListing, 'symbol' | 'price'>) {
  const draw = drawFor(symbol);
  const profitable = draw.fraction('loss') > 0.08;
  const earnings = profitable ? Number(price) / draw.between('pe', 6, 32) : null;
  return {
    symbol,
    startingPrice: price,
    earnings,
    bookValue: Number(price) / draw.between('pbv', 0.5, 3.5),
    dividend: (earnings ?? 0) * draw.between('payout', 0.2, 0.7),
  };
}

export function createSimulatedAnalytics(options: SimulatedAnalyticsOptions) {
  const companies = new Map(
    options.listings
      .filter(({ assetClass }) => assetClass === 'th_stock')
      .map((listing) => [listing.symbol, companyOf(listing)]),
  );
  let down = false;

  function figuresOf(company: ReturnType<typeof companyOf>) {
    const quote = options.quoteOf(company.symbol);
    const price = Number(quote?.price ?? company.startingPrice);
    return {
      symbol: company.symbol,
      pe: company.earnings === null ? null : price / company.earnings,
      pbv: price / company.bookValue,
      dividendYield: (company.dividend / price) * 100,
      changePercent: (price / Number(quote?.previousClose ?? price) - 1) * 100,
    };
  }

  /** Each screen's value for a stock, or null to leave it out, and the direction of its ranking. */
  const screens: Record<
    StockScreen,
    [valueOf: (figures: ReturnType<typeof figuresOf>) => number | null, direction: 1 | -1]
  > = {
    top_gainers: [({ changePercent }) => (changePercent > 0 ? changePercent : null), -1],
    top_losers: [({ changePercent }) => (changePercent < 0 ? changePercent : null), 1],
    high_dividend: [({ dividendYield }) => dividendYield || null, -1],
    low_pe: [({ pe }) => pe, 1],
  };

  function runScreen(screen: StockScreen): StockScreenResult {
    const [valueOf, direction] = screens[screen];
    const items = [...companies.values()]
      .flatMap((company) => {
        const value = valueOf(figuresOf(company));
        return value === null ? [] : [{ symbol: company.symbol, value }];
      })
      .sort((a, b) => (a.value - b.value) * direction)
      .slice(0, SCREEN_LENGTH)
      .map(({ symbol, value }) => ({ symbol, value: value.toFixed(2) }));
    return { items, asOf: options.now().toISOString() };
  }

  function analyse(company: ReturnType<typeof companyOf>): StockAnalysis {
    const figures = figuresOf(company);
    return {
      pe: figures.pe?.toFixed(2) ?? null,
      pbv: figures.pbv.toFixed(2),
      dividendYield: figures.dividendYield.toFixed(2),
      reading: readingOf(figures),
      asOf: options.now().toISOString(),
    };
  }

  const plugin: FastifyPluginAsync = async (app) => {
    app.addHook('onRequest', async (request, reply) => {
      if (down) return reply.code(503).send();
      if (request.headers.authorization !== `Bearer ${options.apiKey}`) {
        return reply.code(401).send();
      }
    });
    app.get<{ Params: { symbol: string } }>('/stocks/:symbol', async (request, reply) => {
      const company = companies.get(request.params.symbol);
      return company ? analyse(company) : reply.code(404).send();
    });
    for (const screen of STOCK_SCREENS)
      app.get(`/screens/${screen}`, async () => runScreen(screen));
  };

  return {
    plugin,
    /** While down, every request gets a 503. */
    setDown(isDown: boolean) {
      down = isDown;
    },
  };
}
