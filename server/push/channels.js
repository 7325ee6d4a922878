import { importPKCS8 } from 'jose';
import { z } from 'zod';
import { readAppleKey, readKeyFile, readVariables } from '../settings.js';
import { apnsChannel } from './apns.js';
import { fcmChannel } from './fcm.js';

const APNS_ORIGINS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};

const neededForApns = z.string('must be set for push to iOS');
const APNS_VARIABLES = {
  APPLE_BUNDLE_ID: neededForApns,
  APPLE_TEAM_ID: neededForApns,
  APNS_KEY_ID: neededForApns,
  APNS_KEY_FILE: neededForApns,
  APNS_ENVIRONMENT: z
    .enum(Object.keys(APNS_ORIGINS), 'must be production or sandbox')
    .default('production'),
};

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

/** Gives null when push to iOS is off. The APPLE_ variables alone only turn on sign-in. */
export async function readApnsSettings(env) {
  if (!env.APNS_KEY_ID && !env.APNS_KEY_FILE && !env.APNS_ENVIRONMENT) return null;
  const variables = readVariables(APNS_VARIABLES, env);
  return {
    origin: APNS_ORIGINS[variables.APNS_ENVIRONMENT],
    key: await readAppleKey(env, 'APNS_KEY_FILE'),
    keyId: variables.APNS_KEY_ID,
    teamId: variables.APPLE_TEAM_ID,
    bundleId: variables.APPLE_BUNDLE_ID,
  };
}

async function parseServiceAccount(text) {
  const account = serviceAccountSchema.parse(JSON.parse(text));
  const key = await importPKCS8(account.private_key, 'RS256');
  return { key, clientEmail: account.client_email, projectId: account.project_id };
}

/** Gives null when push to Android is off. */
async function readFcmSettings(env) {
  if (!env.FCM_SERVICE_ACCOUNT_FILE) return null;
  const description = "a service account's JSON key (not google-services.json)";
  return {
    origin: 'https://fcm.googleapis.com',
    oauthOrigin: 'https://oauth2.googleapis.com',
    ...(await readKeyFile(env, 'FCM_SERVICE_ACCOUNT_FILE', description, parseServiceAccount)),
  };
}

/**
 * The channel of each platform that has settings. A channel's `send(pushToken, message, now)` gives
 * one of outcomes.js, and rejects when the service does not answer.
 */
export async function pushFromSettings(env) {
  const apns = await readApnsSettings(env);
  const fcm = await readFcmSettings(env);
  return { ...(apns && { ios: apnsChannel(apns) }), ...(fcm && { android: fcmChannel(fcm) }) };
}
