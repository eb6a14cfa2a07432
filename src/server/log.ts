import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** An error's message can quote a row or a request, so only its kind and place are logged. */
function describeError(error: Error & { code?: unknown }): object {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.name, code: error.code, at: frames?.map((line) => line.slice(7)) };
}

export function createLog(level: string, destination: DestinationStream = process.stderr): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
}
