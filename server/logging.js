import { PostgresError } from 'postgres';

const stackFrames = ({ stack, message }) =>
  stack
    ?.replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));

/** PostgreSQL quotes the values that it refuses, so its errors are logged by code alone. */
function describeError(error) {
  const message = error instanceof PostgresError ? error.routine : error.message;
  return { type: error.name, code: error.code, message, stack: stackFrames(error) };
}

export const loggerOptions = (level) => ({ level, serializers: { err: describeError } });
