import { errorSchema, type ErrorBody } from '@sft/contract';
import { isAxiosError } from 'axios';

/** The one shape of every failed call. Callers branch on `code`. */
export class ApiFailure extends Error {
  readonly code: string;
  readonly params: NonNullable<ErrorBody['params']>;
  readonly fields: NonNullable<ErrorBody['fields']>;

  constructor(
    /** 0 when no reply came: the code is then `timeout` or `offline`. */
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiFailure';
    this.code = body.code;
    this.params = body.params ?? {};
    this.fields = body.fields ?? {};
  }

  /** The server may have acted on the request, so its key must be settled or sent again. */
  get outcomeUnknown(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export function toFailure(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  if (!error.response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'offline';
    return new ApiFailure(0, { code, message: error.message });
  }
  // A proxy in front of the server answers in its own format.
  const body = errorSchema.safeParse(error.response.data).data;
  return new ApiFailure(
    error.response.status,
    body ?? { code: 'unavailable', message: error.message },
  );
}
