import { refusalOfIssue, type ErrorBody, type Language } from '@sft/contract';
import { isRefusalCode, refusalText } from '@sft/messages';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { errorCodeOf, isDatabaseDown } from '../database';
import { ApiError } from './api-error';

/** PostgreSQL's answer to a NUL character, which no text column can hold. */
const UNSTORABLE_TEXT = /^(22021|22P05)$/;

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError && error.validationContext) {
    const [first, ...others] = error.issues.map(refusalOfIssue);
    const code = first && isRefusalCode(first.code) ? first.code : 'invalid_field';
    return new ApiError(422, code, { ...first, others });
  }
  if (error.statusCode === 413) return new ApiError(413, 'too_large');
  if (error.statusCode === 404) return new ApiError(404, 'not_found');
  if (error.statusCode && error.statusCode < 500) return new ApiError(400, 'bad_request');
  if (UNSTORABLE_TEXT.test(errorCodeOf(error) ?? '')) return new ApiError(422, 'invalid_field');
  return isDatabaseDown(error) ? new ApiError(503, 'unavailable') : new ApiError(500, 'internal');
}

function bodyOf({ code, detail }: ApiError, language: Language): ErrorBody {
  const { params = {}, field, others = [], extra } = detail;
  const faults = [{ code, params, field }, ...others].reverse();
  const fields = faults.flatMap((fault) =>
    fault.field ? [[fault.field, refusalText(language, fault)] as const] : [],
  );
  return {
    ...extra,
    code,
    message: refusalText(language, { code, params }),
    params,
    ...(fields.length > 0 && { fields: Object.fromEntries(fields) }),
  };
}

/** The language that the request asks for, or else its user's, or else Thai. */
export function languageOf(request: FastifyRequest): Language {
  const asked = request.headers['accept-language']?.slice(0, 2);
  return asked === 'th' || asked === 'en' ? asked : (request.principal?.language ?? 'th');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toApiError(error);
  if (refusal !== (error as Error) && refusal.status >= 500) {
    // Drizzle's wrapper quotes the query's parameters, which may be personal.
    const cause = error.cause instanceof Error ? error.cause : error;
    request.log.error({ code: errorCodeOf(error), stack: cause.stack }, 'request failed');
  }
  if (refusal.status === 503) void reply.header('retry-after', '1');
  return reply.status(refusal.status).send(bodyOf(refusal, languageOf(request)));
}
