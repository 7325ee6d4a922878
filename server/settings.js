import { z } from 'zod';
import { StartupError } from './startup.js';

/** Reads the variables that `shape` names. An empty one counts as not set. */
export function readVariables(shape, env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = z.object(shape).safeParse(given);
  if (!error) return data;
  const lines = error.issues.map(({ path, message }) => `  ${path[0]} ${message}`);
  throw new StartupError(['Check these settings:', ...lines].join('\n'));
}

export const DATABASE_URL = z
  .string('must be set, like postgres://user:password@host:5432/database')
  .regex(/^postgres(ql)?:\/\//);

const VARIABLES = {
  DATABASE_URL,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'must be the address that phones reach, like https://app.example.fr',
  }),
  SERVER_SECRET: z.string('must be at least 32 random characters: openssl rand -hex 32').min(32),
  TRUST_PROXY: z.string().default('loopback'),
};

export function readSettings(env) {
  const variables = readVariables(VARIABLES, env);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    secret: variables.SERVER_SECRET,
    trustProxy: variables.TRUST_PROXY,
  };
}
