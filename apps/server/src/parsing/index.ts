import { z } from 'zod';

const schemas = new WeakMap<z.ZodType, z.ZodType>();

/** The same schema with a generated parser. It is made on first use, which keeps a start quick. */
export function compiled<Schema extends z.ZodType>(schema: Schema): Schema {
  if (!schemas.has(schema)) schemas.set(schema, z.compile(schema));
  return schemas.get(schema) as Schema;
}
