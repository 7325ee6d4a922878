import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import sharp from 'sharp';
import { createFakePush } from '../../../dev/fakePush';
import { testSignIn } from '../../../dev/testSignIn';
import { village } from '../../../rules/village';

function testPhotos() {
  const files = new Map();

  async function shoot(count) {
    const jpeg = await sharp({
      create: { width: 40, height: 30, channels: 3, background: 'green' },
    })
      .jpeg()
      .toBuffer();
    const names = Array.from({ length: count }, () => `${randomUUID()}.jpg`);
    names.forEach((name) => files.set(name, jpeg));
    return { status: 'picked', names };
  }
  const remove = async (names) => names.forEach((name) => files.delete(name));

  return {
    files,
    take: jest.fn(() => shoot(1)),
    pick: jest.fn(shoot),
    recover: jest.fn(async () => []),
    uriOf: (name) => `file:///photos/${name}`,
    async partOf(name) {
      if (!files.has(name)) throw Object.assign(new Error('Gone'), { code: 'photo_missing' });
      return new Blob([files.get(name)], { type: 'image/jpeg' });
    },
    remove,
    removeAllExcept: (names) => remove([...files.keys()].filter((name) => !names.includes(name))),
  };
}

function testSessionStore() {
  let stored = null;
  return {
    read: async () => JSON.parse(stored),
    async write(sessions) {
      stored = JSON.stringify(sessions);
    },
  };
}

// A test finds these by their label, reads their props and fires their events.
const labelled = (prefix = '') =>
  function NativeView({ label, ...props }) {
    return <View accessible aria-label={prefix + label} {...props} />;
  };

/** A phone that allows everything. A test changes one answer with `mockResolvedValue`. */
export const testServices = (network) => ({
  http: network.http,
  network,
  sessionStore: testSessionStore(),
  signIn: {
    providers: testSignIn.providers.map((provider) => ({
      ...provider,
      authenticate: jest.fn(provider.authenticate),
    })),
  },
  push: createFakePush(),
  photos: testPhotos(),
  location: {
    permission: jest.fn(async () => 'granted'),
    locate: jest.fn(async () => ({ status: 'found', ...village.centre })),
  },
  calls: { call: jest.fn(async () => true), text: jest.fn(async () => true) },
  links: { open: jest.fn(), openDocument: jest.fn(), openSettings: jest.fn() },
  calendar: { add: jest.fn(async () => 'saved') },
  sharing: { shareText: jest.fn(), shareFile: jest.fn() },
  documents: { pick: jest.fn(async () => null) },
  reminders: { requestPermission: jest.fn(async () => true), replaceAll: jest.fn(async () => {}) },
  Map: labelled(),
  WebView: labelled('Web view: '),
  DatePicker: labelled('Picker: '),
});
