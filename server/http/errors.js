import { ZodError } from 'zod';

const UNIQUE_VIOLATION = '23505';
const NO_CONNECTION = new Set([
  'CONNECTION_CLOSED',
  'CONNECTION_DESTROYED',
  'CONNECTION_ENDED',
  'CONNECT_TIMEOUT',
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
]);

/** PostgreSQL calls an error FATAL when it ends or refuses a connection. */
const isDatabaseDown = ({ code, severity }) => NO_CONNECTION.has(code) || severity === 'FATAL';

/** A refusal. The app shows its own translation of `code`; `message` is for developers. */
export class ApiError extends Error {
  constructor(statusCode, code, message, fields) {
    super(message);
    Object.assign(this, { statusCode, code, fields });
  }
}

export const invalid = (fields) =>
  new ApiError(400, 'invalid', `Check these fields: ${Object.keys(fields).join(', ')}.`, fields);

export const conflict = (code, message) => new ApiError(409, code, message);

export const notFound = () => new ApiError(404, 'not_found', 'Not found.');

export function orNotFound(thing) {
  if (!thing) throw notFound();
  return thing;
}

function firstProblemOfEachField(problems) {
  const fields = {};
  for (const { path, message } of problems) fields[path.join('.') || 'request'] ??= message;
  return fields;
}

const toZodIssue = ({ instancePath, message }) => ({
  path: instancePath.split('/').filter(Boolean),
  message,
});

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return invalid(firstProblemOfEachField(error.issues));
  if (error.validation) return invalid(firstProblemOfEachField(error.validation.map(toZodIssue)));
  if (error.code === UNIQUE_VIOLATION) return conflict('duplicate', 'This already exists.');
  if (error.statusCode === 413) return new ApiError(413, 'too_large', 'The request is too large.');
  if (error.statusCode === 429) return new ApiError(429, 'too_many_requests', error.message);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'bad_request', error.message);
  }
  if (isDatabaseDown(error)) return new ApiError(503, 'unavailable', 'The database is down.');
  return new ApiError(500, 'server_error', 'Something went wrong on the server.');
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, fields } = toApiError(error);
  if (statusCode >= 500) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ err: error, route }, 'A request failed');
  }
  reply.code(statusCode).type('application/json').header('cache-control', 'no-store');
  reply.send({ error: { code, message, fields } });
}
