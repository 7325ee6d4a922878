import { z } from 'zod';
import { readAppleKey, readVariables } from '../settings.js';
import { APPLE_ORIGIN, appleProvider } from './apple.js';
import { identityTokenVerifier } from './identityTokens.js';

const ORIGINS = { apple: APPLE_ORIGIN, google: 'https://www.googleapis.com' };
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const word = (problem) => z.string(problem).trim().regex(/^\S+$/);

// Push to iOS reads these two as well, so on their own they do not turn sign-in on.
const APPLE_APP = {
  APPLE_BUNDLE_ID: word("must be the iOS app's bundle identifier"),
  APPLE_TEAM_ID: word("must be the Apple developer account's team ID"),
};

const APPLE_KEY = {
  APPLE_SIGN_IN_KEY_ID: word('must be the ID of the Sign in with Apple key'),
  APPLE_SIGN_IN_KEY_FILE: z.string('must be the path of the Sign in with Apple key, a .p8 file'),
};

const GOOGLE = {
  GOOGLE_CLIENT_IDS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (ids) => ids.length > 0 && ids.every((id) => id.endsWith('.apps.googleusercontent.com')),
      'must be client IDs that end in .apps.googleusercontent.com, with commas between them',
    ),
};

const hasAny = (variables, env) => Object.keys(variables).some((name) => env[name]);

async function appleFromSettings(env, origin) {
  if (!hasAny(APPLE_KEY, env)) {
    if (hasAny(APPLE_APP, env)) readVariables(APPLE_APP, env);
    return undefined;
  }
  const variables = readVariables({ ...APPLE_APP, ...APPLE_KEY }, env);
  return appleProvider({
    origin,
    bundleId: variables.APPLE_BUNDLE_ID,
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_SIGN_IN_KEY_ID,
    privateKey: await readAppleKey(env, 'APPLE_SIGN_IN_KEY_FILE'),
  });
}

function googleFromSettings(env, origin) {
  if (!hasAny(GOOGLE, env)) return undefined;
  return {
    verify: identityTokenVerifier({
      keysUrl: `${origin}/oauth2/v3/certs`,
      issuer: GOOGLE_ISSUERS,
      audience: readVariables(GOOGLE, env).GOOGLE_CLIENT_IDS,
    }),
  };
}

/** A provider with none of its settings is off. One with only some of them stops start-up. */
export async function identityFromSettings(env, origins = ORIGINS) {
  return {
    apple: await appleFromSettings(env, origins.apple),
    google: googleFromSettings(env, origins.google),
  };
}
