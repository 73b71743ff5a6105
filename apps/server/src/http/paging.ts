import type { z } from 'zod';
import { ApiError } from './api-error';

/** The position that `pageFrom` wrote into a cursor, or nothing on the first page. */
export function readCursor<Schema extends z.ZodType>(cursor: string | undefined, schema: Schema) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(422, 'invalid_field', { field: 'cursor' });
  }
}

/** Read `limit + 1` rows: the extra one tells whether another page follows. */
export function pageFrom<Row>(rows: Row[], limit: number, positionOf: (row: Row) => unknown) {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null,
  };
}
