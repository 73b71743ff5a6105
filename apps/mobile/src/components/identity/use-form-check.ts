import { refusalOfIssue } from '@sft/contract';
import { useState } from 'react';
import type { z } from 'zod';
import { haptics } from '@/device/haptics';
import { useFailureText } from '@/i18n';

/** Checks a form with the server's own schema. Errors show from the first attempt to send it. */
export function useFormCheck<Schema extends z.ZodType>(schema: Schema, typed: unknown) {
  const failureText = useFailureText();
  const [attempted, setAttempted] = useState(false);
  const result = schema.safeParse(typed, { reportInput: true });
  const refusals = attempted ? (result.error?.issues.map(refusalOfIssue) ?? []) : [];
  return {
    attempted,
    reset: () => setAttempted(false),
    /** Leave `field` out for a schema of one value. */
    errorOf(field?: string): string | undefined {
      const refusal = refusals.find((each) => each.field === field);
      return refusal && failureText(refusal);
    },
    /** The clean values, or nothing if there are errors to show. */
    attempt(): z.output<Schema> | undefined {
      setAttempted(true);
      if (!result.success) haptics.error();
      return result.data;
    },
  };
}
