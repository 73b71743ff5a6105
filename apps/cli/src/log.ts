import { destination, pino, type LevelWithSilent } from 'pino';

function describeError(error: unknown) {
  if (!(error instanceof Error)) return error;
  // A failed query's wrapper quotes its parameters, and an HTTP error carries its credentials.
  const shown = 'params' in error && error.cause instanceof Error ? error.cause : error;
  return { type: shown.name, code: 'code' in shown ? shown.code : undefined, stack: shown.stack };
}

const serializers = { err: describeError };

/** JSON lines on standard output, written in batches. */
export const createServerLog = (level: LevelWithSilent) =>
  pino({ level, serializers }, destination({ sync: false, minLength: 4096, periodicFlush: 200 }));

/** For commands whose standard output is for a person. */
export const createQuietLog = (level: string = 'warn') =>
  pino({ level, serializers }, destination(2));
