// The stock analytics service's HTTP protocol. docs/catalog.md is the full description.
import { z } from 'zod';
import { analysisSchema } from '../api/analytics';
import { decimalSchema, instantSchema } from '../values';

/** `GET /stocks/{symbol}`; 404 for a stock that the service does not cover. */
export const stockAnalysisSchema = analysisSchema.omit({ instrumentId: true });

/** `GET /screens/{screen}`, in rank order. */
export const stockScreenSchema = z.object({
  items: z.array(z.object({ symbol: z.string(), value: decimalSchema })).max(100),
  asOf: instantSchema,
});

export type StockAnalysis = z.infer<typeof stockAnalysisSchema>;
export type StockScreenResult = z.infer<typeof stockScreenSchema>;
