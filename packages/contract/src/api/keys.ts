import { z } from 'zod';
import { defineRoute } from '../route';
import { idSchema, requestKeySchema } from '../values';

export const KEY_KINDS = ['order', 'transfer', 'conversion', 'plan'] as const;
export type KeyKind = (typeof KEY_KINDS)[number];

export const keysRoutes = {
  settleKey: defineRoute({
    method: 'POST',
    path: '/keys/:key/settle',
    access: 'investor',
    summary: 'What an idempotency key made, with its `kind`; a key that made nothing is voided',
    params: z.object({ key: requestKeySchema }),
    response: z.union([
      z.object({ voided: z.literal(true) }),
      z.looseObject({ kind: z.enum(KEY_KINDS), id: idSchema }),
    ]),
  }),
};
