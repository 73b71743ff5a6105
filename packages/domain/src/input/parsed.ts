import type { Refusal } from '../refusal';

/** What a person typed: its clean value, or why it cannot be read. The caller names the field. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; refusal: Refusal };

export function accepted<T>(value: T): Parsed<T> {
  return { ok: true, value };
}

export function refused(code: string, params: Refusal['params'] = {}): Parsed<never> {
  return { ok: false, refusal: { code, params } };
}
