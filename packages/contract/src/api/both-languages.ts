import { z } from 'zod';

export const inBothLanguages = <Value extends z.ZodType>(value: Value) =>
  z.object({ th: value, en: value });
