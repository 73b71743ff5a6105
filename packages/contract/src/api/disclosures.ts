import { ASSET_CLASSES } from '@sft/domain';
import { z } from 'zod';
import { defineRoute } from '../route';
import { assetClassSchema, idSchema, instantSchema } from '../values';
import { inBothLanguages } from './both-languages';

/** An applicant consents to these two; each asset class is acknowledged before its first trade. */
export const CONSENT_TOPICS = ['terms', 'privacy'] as const;
export const DISCLOSURE_TOPICS = [...ASSET_CLASSES, ...CONSENT_TOPICS] as const;

export const disclosureTopicSchema = z.enum(DISCLOSURE_TOPICS);

const line = z.string().min(1);

/** The content of one disclosure file. */
export const disclosureTextSchema = z.object({
  version: z.string().min(1).max(64),
  title: inBothLanguages(line),
  /** Shown prominently above the text. Digital assets have one. */
  warning: inBothLanguages(line).optional(),
  paragraphs: inBothLanguages(z.array(line).min(1)),
});

export const disclosureSchema = disclosureTextSchema.extend({
  topic: disclosureTopicSchema,
  /** When this user acknowledged this version. */
  ackedAt: instantSchema.nullable(),
});

export const operatorSchema = z.object({
  name: inBothLanguages(line),
  licences: z.array(z.object({ name: inBothLanguages(line), number: line })),
});

export const disclosureAckSchema = z.object({
  userId: idSchema,
  topic: disclosureTopicSchema,
  /** The topic, unless it is the terms or the privacy notice. */
  assetClass: assetClassSchema.nullable(),
  version: z.string(),
  ackedAt: instantSchema,
});

export const disclosuresRoutes = {
  listDisclosures: defineRoute({
    method: 'GET',
    path: '/disclosures',
    access: 'investor',
    summary: "The current disclosures, terms and privacy notice, with the operator's licences",
    response: z.object({ items: z.array(disclosureSchema), operator: operatorSchema.nullable() }),
  }),
  ackDisclosure: defineRoute({
    method: 'POST',
    path: '/disclosures/acks',
    access: 'investor',
    summary: 'Acknowledge the current version of a text',
    body: z.object({ topic: disclosureTopicSchema, version: z.string().max(64) }),
    response: disclosureAckSchema,
  }),
};

export type DisclosureTopic = z.infer<typeof disclosureTopicSchema>;
export type DisclosureText = z.infer<typeof disclosureTextSchema>;
export type Disclosure = z.infer<typeof disclosureSchema>;
export type Operator = z.infer<typeof operatorSchema>;
