import { z } from 'zod';

/** The body that the server POSTs to the SMS gateway, with its key as a bearer token. */
export const smsMessageSchema = z.object({
  to: z.string().regex(/^\+\d{8,15}$/),
  text: z.string().min(1).max(500),
});

export type SmsMessage = z.infer<typeof smsMessageSchema>;
