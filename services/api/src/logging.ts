import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

export type { Logger };

export function rootCause(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) return new Error(String(error));
  const inner: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return inner instanceof Error ? rootCause(inner) : error;
}

export function createLogger(level: LevelWithSilent = 'info', output?: DestinationStream): Logger {
  const serializers = {
    // A query error's wrapper and details quote its parameters, coordinates among them.
    failure(error: unknown): object {
      const { name, code, message, stack } = rootCause(error);
      return { name, code, message, stack };
    },
  };
  return pino({ level, serializers, timestamp: pino.stdTimeFunctions.isoTime }, output);
}
