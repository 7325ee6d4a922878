import { readFile } from 'node:fs/promises';
import { importPKCS8 } from 'jose';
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

/** Gives what `parse` makes of the text of the file that `variable` names. */
export async function readKeyFile(env, variable, description, parse) {
  const bytes = await readFile(env[variable]).catch((error) => {
    throw new StartupError(`${variable} names a file that cannot be read (${error.code}).`);
  });
  // The parser's own message may quote the key.
  return parse(new TextDecoder().decode(bytes).trim()).catch(() => {
    throw new StartupError(`${variable} must name ${description}.`);
  });
}

export const readAppleKey = (env, variable) =>
  readKeyFile(env, variable, 'the .p8 key that Apple issued', (text) => importPKCS8(text, 'ES256'));

export const DATABASE_URL = z
  .string('must be set, like postgres://user:password@host:5432/database')
  .regex(/^postgres(ql)?:\/\//);

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const isProxyList = (list) =>
  list.split(',').every((address) => proxyAddress.safeParse(address.trim()).success);

const VARIABLES = {
  DATABASE_URL,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'must be the address that phones reach, like https://app.example.fr',
  }),
  SERVER_SECRET: z.string('must be at least 32 random characters: openssl rand -hex 32').min(32),
  TRUST_PROXY: z
    .string()
    .refine(
      isProxyList,
      'must be the addresses of the reverse proxies, like loopback or 10.0.0.0/8',
    )
    .default('loopback'),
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
