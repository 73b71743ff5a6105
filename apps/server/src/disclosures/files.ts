import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  DISCLOSURE_TOPICS,
  disclosureTextSchema,
  operatorSchema,
  type DisclosureText,
  type DisclosureTopic,
  type Operator,
} from '@sft/contract';
import { z } from 'zod';
import bond from './texts/bond.json' with { type: 'json' };
import crypto from './texts/crypto.json' with { type: 'json' };
import fund from './texts/fund.json' with { type: 'json' };
import hk_stock from './texts/hk_stock.json' with { type: 'json' };
import offshore_fund from './texts/offshore_fund.json' with { type: 'json' };
import privacy from './texts/privacy.json' with { type: 'json' };
import tax_fund from './texts/tax_fund.json' with { type: 'json' };
import terms from './texts/terms.json' with { type: 'json' };
import th_stock from './texts/th_stock.json' with { type: 'json' };
import us_stock from './texts/us_stock.json' with { type: 'json' };

const BUILT_IN: Record<DisclosureTopic, DisclosureText> = {
  th_stock,
  us_stock,
  hk_stock,
  crypto,
  fund,
  tax_fund,
  offshore_fund,
  bond,
  terms,
  privacy,
};

function readJson<Schema extends z.ZodType>(path: string, schema: Schema) {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${path} is not valid: ${reason}`, { cause: error });
  }
}

/** The built-in texts, each replaced by the operator's `<topic>.json` where there is one. */
export function readDisclosureFiles(directory?: string) {
  const texts = { ...BUILT_IN };
  let operator: Operator | null = null;
  if (!directory) return { texts, operator };

  for (const name of readdirSync(directory).filter((file) => file.endsWith('.json'))) {
    const path = join(directory, name);
    const topic = DISCLOSURE_TOPICS.find((known) => name === `${known}.json`);
    if (topic) texts[topic] = readJson(path, disclosureTextSchema);
    else if (name === 'operator.json') operator = readJson(path, operatorSchema);
    // A misspelt name would otherwise leave the built-in text in force unnoticed.
    else throw new Error(`${path} is not operator.json or one of: ${DISCLOSURE_TOPICS.join(', ')}`);
  }
  return { texts, operator };
}
