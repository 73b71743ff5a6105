import { bankMandate, bankQuote, bankQuoteRequest, bankTransfer } from '@sft/contract/protocols';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { z } from 'zod';

const table = <Row extends z.ZodType>(row: Row) => z.record(z.string(), row).default({});

/** `outcome` is decided on arrival and shown once `settled`. */
const entry = <Outcome extends z.ZodType>(outcome: Outcome) =>
  z.object({ request: z.string(), outcome, settled: z.boolean() });

const recordsSchema = z.object({
  rates: z.object({ USD: z.string(), HKD: z.string() }).default({ USD: '36', HKD: '4.6' }),
  transfers: table(entry(bankTransfer)),
  mandates: table(entry(bankMandate)),
  quotes: table(bankQuote.extend(bankQuoteRequest.shape)),
  revokedRefs: z.array(z.string()).default([]),
});

export type Records = z.infer<typeof recordsSchema>;

export function openRecords(file?: string) {
  const saved: unknown = file && existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
  const records = recordsSchema.parse(saved);

  function save(): void {
    if (!file) return;
    writeFileSync(`${file}.next`, JSON.stringify(records));
    renameSync(`${file}.next`, file);
  }

  return { records, save };
}
