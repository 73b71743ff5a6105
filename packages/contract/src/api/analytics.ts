import { z } from 'zod';
import { defineRoute } from '../route';
import { decimalSchema, idParamsSchema, idSchema, instantSchema } from '../values';
import { instrumentSchema } from './catalog';

export const STOCK_SCREENS = ['top_gainers', 'top_losers', 'high_dividend', 'low_pe'] as const;

/** A figure is null where it has no meaning, such as the P/E of a company that made a loss. */
export const analysisSchema = z.object({
  instrumentId: idSchema,
  pe: decimalSchema.nullable(),
  pbv: decimalSchema.nullable(),
  /** In percent: 6.57 is 6.57%. */
  dividendYield: decimalSchema.nullable(),
  reading: z.object({ th: z.string(), en: z.string() }),
  asOf: instantSchema,
});

const screenRowSchema = z.object({
  instrument: instrumentSchema,
  /** What the screen ranks by: a P/E for `low_pe`, otherwise a percentage. */
  value: decimalSchema,
});

export type StockScreen = (typeof STOCK_SCREENS)[number];
export type ScreenRow = z.infer<typeof screenRowSchema>;

/** Both answer 503 `analytics_unavailable` while the service is down. */
export const analyticsRoutes = {
  getAnalysis: defineRoute({
    method: 'GET',
    path: '/instruments/:id/analysis',
    access: 'investor',
    summary: 'Valuation figures and a short reading of a Thai stock; 404 when it is not covered',
    params: idParamsSchema,
    response: analysisSchema,
  }),
  getScreen: defineRoute({
    method: 'GET',
    path: '/screens/:screen',
    access: 'investor',
    summary: 'The top Thai stocks by one measure',
    params: z.object({ screen: z.enum(STOCK_SCREENS) }),
    response: z.object({ items: z.array(screenRowSchema), asOf: instantSchema }),
  }),
};
