import { z } from 'zod';
import { defineRoute } from '../route';
import {
  assetClassSchema,
  confirmationSchema,
  dateSchema,
  decimalSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageOf,
  pageQuerySchema,
} from '../values';
import { inBothLanguages } from './both-languages';
import { amountSchema } from './typed-amount';

/** The `modelId` of a plan that follows a theme. */
export const EQUAL_WEIGHTS_MODEL = 'equal_weights';

const nameSchema = inBothLanguages(z.string());

const planFundSchema = z.object({
  instrumentId: idSchema,
  symbol: z.string(),
  name: z.string(),
  nameTh: z.string(),
  assetClass: assetClassSchema,
  targetPercent: decimalSchema,
});

/** What a plan can be started from: a model, or a published theme. */
export const planOfferSchema = z.object({
  id: z.string(),
  name: nameSchema,
  /** A model's runs from 1 to 5, like an investor's. A theme's is that of its riskiest fund. */
  riskLevel: z.number().int(),
  /** The least initial amount, in THB. */
  minAmount: decimalSchema,
  minMonthlyAmount: decimalSchema,
  funds: z.array(planFundSchema.extend({ feeRate: decimalSchema })),
  /** False while one of its funds cannot be bought. */
  available: z.boolean(),
});

export const roboPlanSchema = z.object({
  id: idSchema,
  userId: idSchema,
  modelId: z.string(),
  themeId: idSchema.nullable(),
  name: nameSchema,
  riskLevel: z.number().int(),
  initialAmount: decimalSchema,
  monthlyAmount: decimalSchema.nullable(),
  status: z.enum(['active', 'paused', 'closed']),
  /** Asked to close, and still selling. */
  closing: z.boolean(),
  /** Some of its orders are waiting for a price. */
  trading: z.boolean(),
  /** When it next takes its monthly amount and checks its weights, if it is active then. */
  nextRebalance: dateSchema,
  /** Its funds and its cash. */
  valueThb: decimalSchema,
  contributedThb: decimalSchema,
  /** Paid back to the investor on closing. */
  returnedThb: decimalSchema,
  /** After fees. Contributions do not count. */
  gainThb: decimalSchema,
  gainPercent: decimalSchema.nullable(),
  createdAt: instantSchema,
  closedAt: instantSchema.nullable(),
});

export const PLAN_EVENT_KINDS = [
  'started',
  'contributed',
  'contribution_missed',
  'rebalanced',
  'paused',
  'resumed',
  'close_requested',
  'closed',
] as const;

export const planDetailSchema = roboPlanSchema.extend({
  /** Not yet invested, whether free or held by its orders. */
  cashThb: decimalSchema,
  /** `percent` is a share of the invested part. */
  allocation: z.array(planFundSchema.extend({ valueThb: decimalSchema, percent: decimalSchema })),
  /** Oldest first, ending today. A long history is thinned. */
  performance: z.array(
    z.object({ day: dateSchema, valueThb: decimalSchema, gainThb: decimalSchema }),
  ),
  /** The latest 50, newest first. */
  events: z.array(
    z.object({
      kind: z.enum(PLAN_EVENT_KINDS),
      at: instantSchema,
      amount: decimalSchema.nullable(),
    }),
  ),
});

export const startPlanSchema = z
  .object({
    modelId: z.string().max(64).nullish(),
    themeId: idSchema.nullish(),
    initialAmount: amountSchema,
    monthlyAmount: amountSchema.nullish(),
    /** The "I understand" for a plan above the user's risk level. */
    acceptRisk: z.boolean().optional(),
    confirmation: confirmationSchema,
  })
  .refine(
    ({ modelId, themeId }) => (themeId ? !modelId || modelId === EQUAL_WEIGHTS_MODEL : modelId),
    { message: 'plan_choice_required', path: ['modelId'] },
  );

export type PlanOffer = z.infer<typeof planOfferSchema>;
export type RoboPlan = z.infer<typeof roboPlanSchema>;
export type PlanDetail = z.infer<typeof planDetailSchema>;
export type PlanEventKind = (typeof PLAN_EVENT_KINDS)[number];
export type StartPlanRequest = z.output<typeof startPlanSchema>;

export const plansRoutes = {
  listPlanModels: defineRoute({
    method: 'GET',
    path: '/plans/models',
    access: 'investor',
    summary: 'The robo models, from the lowest risk level up',
    response: z.object({ items: z.array(planOfferSchema) }),
  }),
  getThemeOffer: defineRoute({
    method: 'GET',
    path: '/plans/themes/:id',
    access: 'investor',
    summary: 'A published theme as a plan: equal weights over its funds',
    params: idParamsSchema,
    response: planOfferSchema,
  }),
  startPlan: defineRoute({
    method: 'POST',
    path: '/plans',
    access: 'investor',
    summary: 'Start a plan from a model or a theme, and place its first orders',
    idempotent: true,
    body: startPlanSchema,
    response: roboPlanSchema,
  }),
  listPlans: defineRoute({
    method: 'GET',
    path: '/plans',
    access: 'investor',
    summary: "The user's plans, newest first",
    query: pageQuerySchema.extend({ state: z.enum(['live', 'closed']).optional() }),
    response: pageOf(roboPlanSchema),
  }),
  getPlan: defineRoute({
    method: 'GET',
    path: '/plans/:id',
    access: 'investor',
    summary: 'A plan with its allocation against target, its performance and its history',
    params: idParamsSchema,
    response: planDetailSchema,
  }),
  pausePlan: defineRoute({
    method: 'POST',
    path: '/plans/:id/pause',
    access: 'investor',
    summary: 'Stop contributions and rebalancing, and keep the funds. Safe to repeat',
    params: idParamsSchema,
    response: roboPlanSchema,
  }),
  resumePlan: defineRoute({
    method: 'POST',
    path: '/plans/:id/resume',
    access: 'investor',
    summary: 'Go on from the next monthly date. Safe to repeat',
    params: idParamsSchema,
    response: roboPlanSchema,
  }),
  closePlan: defineRoute({
    method: 'POST',
    path: '/plans/:id/close',
    access: 'investor',
    summary: "Sell the plan's funds and return its cash. Safe to repeat",
    params: idParamsSchema,
    body: z.object({ confirmation: confirmationSchema }),
    response: roboPlanSchema,
  }),
};
