import { z } from 'zod';
import { defineRoute } from '../route';
import { instantSchema, okSchema } from '../values';

export const systemRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'The process is serving; also its clock, and whether the money is simulated',
    response: z.object({ ok: z.literal(true), now: instantSchema, simulated: z.boolean() }),
  }),
  getReadiness: defineRoute({
    method: 'GET',
    path: '/ready',
    access: 'public',
    summary: 'The database answers and the node is not stopping; 503 otherwise',
    response: okSchema,
  }),
};
