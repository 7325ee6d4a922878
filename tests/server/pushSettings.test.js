import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { exportPKCS8 } from 'jose';
import { pushStandIn } from '../../dev/server/pushStandIn.js';
import { pushFromSettings, readApnsSettings } from '../../server/push/channels.js';
import { appleKeys, googleKeys, MESSAGE } from '../support/pushChannels.js';

const folder = await mkdtemp(join(tmpdir(), 'push-settings-'));
after(() => rm(folder, { recursive: true }));

async function save(name, text) {
  await writeFile(join(folder, name), text);
  return join(folder, name);
}

const appleKey = await exportPKCS8(appleKeys.privateKey);
const serviceAccount = JSON.stringify({
  project_id: 'village',
  client_email: 'push@village.example',
  private_key: await exportPKCS8(googleKeys.privateKey),
});
const SIGN_IN = { APPLE_BUNDLE_ID: 'fr.example.village', APPLE_TEAM_ID: 'TEAM123456' };
const APNS = { ...SIGN_IN, APNS_KEY_ID: 'KEY1', APNS_KEY_FILE: await save('key.p8', appleKey) };
const FCM = { FCM_SERVICE_ACCOUNT_FILE: await save('account.json', serviceAccount) };

const platformsOf = async (env) => Object.keys(await pushFromSettings(env));

test("Apple's sign-in settings alone leave push off", async () => {
  assert.deepEqual(await platformsOf({ ...SIGN_IN, APNS_KEY_ID: '' }), []);
});

test('each platform with its settings is on', async () => {
  assert.deepEqual(await platformsOf({ ...APNS, ...FCM }), ['ios', 'android']);
});

test('keys saved by a Windows editor are read', async () => {
  const APNS_KEY_FILE = await save('windows.p8', `\ufeff${appleKey.replaceAll('\n', '\r\n')}`);
  const FCM_SERVICE_ACCOUNT_FILE = await save('windows.json', `\ufeff${serviceAccount}\r\n`);

  const platforms = await platformsOf({ ...APNS, APNS_KEY_FILE, FCM_SERVICE_ACCOUNT_FILE });

  assert.deepEqual(platforms, ['ios', 'android']);
});

test('APNs is the production one unless told otherwise', async () => {
  const { origin } = await readApnsSettings(APNS);

  assert.equal(origin, 'https://api.push.apple.com');
});

test("APNS_ENVIRONMENT can choose Apple's sandbox", async () => {
  const { origin } = await readApnsSettings({ ...APNS, APNS_ENVIRONMENT: 'sandbox' });

  assert.equal(origin, 'https://api.sandbox.push.apple.com');
});

for (const [problem, env, message] of [
  ['a key without its id', { ...APNS, APNS_KEY_ID: '' }, /APNS_KEY_ID must be set/],
  ['a key without its team', { ...APNS, APPLE_TEAM_ID: '' }, /APPLE_TEAM_ID must be set/],
  ['an unknown environment', { ...APNS, APNS_ENVIRONMENT: 'test' }, /production or sandbox/],
  ['a missing file', { ...APNS, APNS_KEY_FILE: join(folder, 'none') }, /APNS_KEY_FILE.*ENOENT/],
  ["Google's key for Apple", { ...APNS, APNS_KEY_FILE: FCM.FCM_SERVICE_ACCOUNT_FILE }, /\.p8 key/],
  ["Apple's key for Google", { FCM_SERVICE_ACCOUNT_FILE: APNS.APNS_KEY_FILE }, /JSON key/],
]) {
  test(`${problem} stops start-up, and says why`, async () => {
    await assert.rejects(pushFromSettings(env), message);
  });
}

test("the dev server's channels print one line for an alert", async () => {
  const lines = [];
  const { ios, android } = pushStandIn((line) => lines.push(line));

  await Promise.all([ios.send('one', MESSAGE), android.send('two', MESSAGE)]);

  assert.deepEqual(lines, ['Push stand-in: alert "Tempête"']);
});
