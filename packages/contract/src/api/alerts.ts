import { parseNumber } from '@sft/domain';
import { z } from 'zod';
import { defineRoute } from '../route';
import {
  decimalSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  okSchema,
  pageOf,
  pageQuerySchema,
  refuseInput,
} from '../values';
import { instrumentSchema } from './catalog';

export const MAX_ACTIVE_ALERTS = 50;

/** An alert fires on the first tick at or beyond its price. */
export const alertRequestSchema = z.object({
  instrumentId: idSchema,
  condition: z.enum(['above', 'below']),
  price: z.union([z.string(), z.number()]).transform((typed, context) => {
    const price = parseNumber(String(typed), { maxDecimals: 4 });
    return price.ok ? price.value.toString() : refuseInput(context, price.refusal);
  }),
});

export const alertSchema = alertRequestSchema.extend({
  id: idSchema,
  userId: idSchema,
  price: decimalSchema,
  active: z.boolean(),
  createdAt: instantSchema,
  firedAt: instantSchema.nullable(),
  instrument: instrumentSchema,
});

export type Alert = z.infer<typeof alertSchema>;
export type AlertCondition = Alert['condition'];
export type AlertRequest = z.infer<typeof alertRequestSchema>;

export const alertsRoutes = {
  listAlerts: defineRoute({
    method: 'GET',
    path: '/alerts',
    access: 'investor',
    summary: 'Price alerts, newest first',
    query: pageQuerySchema.extend({ instrumentId: idSchema.optional() }),
    response: pageOf(alertSchema),
  }),
  createAlert: defineRoute({
    method: 'POST',
    path: '/alerts',
    access: 'investor',
    summary: 'Set a price alert. Setting an active one again returns it',
    body: alertRequestSchema,
    response: alertSchema,
  }),
  deleteAlert: defineRoute({
    method: 'DELETE',
    path: '/alerts/:id',
    access: 'investor',
    summary: 'Remove a price alert',
    params: idParamsSchema,
    response: okSchema,
  }),
};
