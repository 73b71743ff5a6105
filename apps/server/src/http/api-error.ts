import type { Refusal } from '@sft/domain';
import type { MessageParams, RefusalCode } from '@sft/messages';

export interface ErrorDetail {
  params?: MessageParams;
  field?: string;
  /** Further inputs at fault in the same request. */
  others?: Refusal[];
  /** Extra members of the reply, such as a checklist. */
  extra?: Record<string, unknown>;
}

/** A refusal with its HTTP status. A domain refusal fits as `new ApiError(422, r.code, r)`. */
export class ApiError extends Error {
  constructor(
    readonly status: 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503,
    readonly code: RefusalCode,
    readonly detail: ErrorDetail = {},
  ) {
    super(code);
  }
}
