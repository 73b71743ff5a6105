import { z } from 'zod';
import { defineRoute } from '../route';
import {
  assetClassSchema,
  decimalSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageOf,
  pageQuerySchema,
} from '../values';
import { inBothLanguages } from './both-languages';

export const INSIGHT_LIMITS = { title: 160, body: 20_000, instruments: 20 } as const;

const kindSchema = z.enum(['article', 'theme']);
const statusSchema = z.enum(['draft', 'published', 'withdrawn']);

export const textSpanSchema = z.object({
  text: z.string(),
  bold: z.boolean().optional(),
  italic: z.boolean().optional(),
  code: z.boolean().optional(),
  /** Always an http, https or mailto address. */
  href: z.string().optional(),
});

/** The server parses Markdown into these, so that no client ever interprets markup. */
export const textBlockSchema = z.object({
  kind: z.enum(['heading', 'paragraph', 'quote', 'item', 'rule']),
  spans: z.array(textSpanSchema),
  /** A list item's bullet or number. */
  marker: z.string().optional(),
  /** How many lists it is inside. */
  depth: z.number().int().optional(),
});

export const linkedInstrumentSchema = z.object({
  id: z.string(),
  symbol: z.string(),
  name: z.string(),
  nameTh: z.string().nullable(),
  assetClass: assetClassSchema,
});

export const insightSummarySchema = z.object({
  id: idSchema,
  kind: kindSchema,
  title: inBothLanguages(z.string()),
  /** The opening of the body, as plain text. */
  summary: inBothLanguages(z.string()),
  instrumentIds: z.array(z.string()),
  instruments: z.array(linkedInstrumentSchema),
  /** For a theme that can be started as a plan now: the least it takes in THB, and its highest risk. */
  plan: z.object({ minAmount: decimalSchema, riskLevel: z.number().int() }).nullable(),
  sample: z.boolean(),
  authorRole: z.literal('staff'),
  publishedAt: instantSchema,
});

export const insightSchema = insightSummarySchema.extend({
  body: inBothLanguages(z.array(textBlockSchema)),
});

const markdownSchema = z.string().max(INSIGHT_LIMITS.body);

export const insightInputSchema = z.object({
  kind: kindSchema,
  title: inBothLanguages(z.string().trim().max(INSIGHT_LIMITS.title)),
  body: inBothLanguages(markdownSchema),
  instrumentIds: z.array(z.string().max(64)).max(INSIGHT_LIMITS.instruments),
});

export const staffInsightSummarySchema = z.object({
  id: idSchema,
  kind: kindSchema,
  status: statusSchema,
  title: inBothLanguages(z.string()),
  sample: z.boolean(),
  /** Rises with each change. A change that names an older one is refused. */
  version: z.number().int(),
  updatedAt: instantSchema,
  publishedAt: instantSchema.nullable(),
});

export const staffInsightSchema = staffInsightSummarySchema.extend({
  body: inBothLanguages(z.string()),
  instruments: z.array(linkedInstrumentSchema),
});

const versionSchema = z.object({ version: z.number().int().min(1).max(1e9) });

export type TextSpan = z.infer<typeof textSpanSchema>;
export type TextBlock = z.infer<typeof textBlockSchema>;
export type LinkedInstrument = z.infer<typeof linkedInstrumentSchema>;
export type InsightKind = z.infer<typeof kindSchema>;
export type InsightStatus = z.infer<typeof statusSchema>;
export type InsightSummary = z.infer<typeof insightSummarySchema>;
export type Insight = z.infer<typeof insightSchema>;
export type InsightInput = z.infer<typeof insightInputSchema>;
export type StaffInsight = z.infer<typeof staffInsightSchema>;

// Two full bodies of Thai, at three bytes a letter.
const bodyLimit = 256 * 1024;

export const contentRoutes = {
  listInsights: defineRoute({
    method: 'GET',
    path: '/insights',
    access: 'investor',
    summary: 'Published articles and themes, newest first',
    query: pageQuerySchema.extend({ kind: kindSchema.optional() }),
    response: pageOf(insightSummarySchema),
  }),
  getInsight: defineRoute({
    method: 'GET',
    path: '/insights/:id',
    access: 'investor',
    summary: 'A published article or theme',
    params: idParamsSchema,
    response: insightSchema,
  }),
  listStaffInsights: defineRoute({
    method: 'GET',
    path: '/staff/insights',
    access: 'staff',
    summary: 'Articles and themes in any state, last changed first',
    query: pageQuerySchema.extend({ status: statusSchema.optional() }),
    response: pageOf(staffInsightSummarySchema),
  }),
  getStaffInsight: defineRoute({
    method: 'GET',
    path: '/staff/insights/:id',
    access: 'staff',
    summary: 'An article or theme with its Markdown',
    params: idParamsSchema,
    response: staffInsightSchema,
  }),
  createInsight: defineRoute({
    method: 'POST',
    path: '/staff/insights',
    access: 'staff',
    summary: 'Save a new draft',
    bodyLimit,
    body: insightInputSchema,
    response: staffInsightSchema,
  }),
  updateInsight: defineRoute({
    method: 'PUT',
    path: '/staff/insights/:id',
    access: 'staff',
    summary: 'Save changes. A published piece must stay fit to publish',
    bodyLimit,
    params: idParamsSchema,
    body: insightInputSchema.extend(versionSchema.shape),
    response: staffInsightSchema,
  }),
  publishInsight: defineRoute({
    method: 'POST',
    path: '/staff/insights/:id/publish',
    access: 'staff',
    summary: 'Publish. Investors are notified the first time only',
    params: idParamsSchema,
    body: versionSchema,
    response: staffInsightSchema,
  }),
  withdrawInsight: defineRoute({
    method: 'POST',
    path: '/staff/insights/:id/withdraw',
    access: 'staff',
    summary: 'Take a published piece out of the app',
    params: idParamsSchema,
    body: versionSchema,
    response: staffInsightSchema,
  }),
  previewMarkdown: defineRoute({
    method: 'POST',
    path: '/staff/markdown-preview',
    access: 'staff',
    summary: 'Markdown as the app will show it',
    bodyLimit,
    body: z.object({ markdown: markdownSchema }),
    response: z.object({ blocks: z.array(textBlockSchema) }),
  }),
};
