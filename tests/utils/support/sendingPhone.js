// A phone's storage and outbox without its screens, and what they need of a server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApi } from '../../../utils/api';
import { deliver } from '../../../utils/deliver';
import { openDraft } from '../../../utils/draft';
import { openStorage } from '../../../utils/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

export const refusal =
  (status, code, headers = {}) =>
  () =>
    Promise.reject({ response: { status, headers, data: { error: { code } } } });

/** What can happen to a call. Each gets the function that gives it to the server. */
export const FAULTS = {
  none: (send) => send(),
  unreachable: () => Promise.reject({ code: 'ERR_NETWORK' }),
  lostAnswer: (send) => send().then(FAULTS.unreachable),
  serverError: refusal(500, 'server_error'),
  errorAfterStoring: (send) => send().then(FAULTS.serverError),
  sessionEnded: refusal(401, 'unauthorized'),
  proxyPage: async () => ({ status: 200, headers: { 'content-type': 'text/html' } }),
};

function testServer() {
  const rows = new Map();
  return {
    reports: () => [...rows.values()],
    async answer({ method, url, headers, data }) {
      const author = headers.Authorization.replace('Bearer ', '');
      const [description] = data.getAll('description');
      const report = { author, description, photos: data.getAll('photos') };
      if (method === 'patch') {
        rows.set(url.replace('/reports/', ''), report);
        return { status: 200 };
      }
      const [draftId] = data.getAll('draftId');
      const id = `${author}-${draftId}`;
      const isRepeat = rows.has(id);
      if (!isRepeat) rows.set(id, report);
      return { status: isRepeat ? 200 : 201, data: { id } };
    },
  };
}

function testPhotos() {
  const files = new Set();
  const remove = async (names) => names.forEach((name) => files.delete(name));
  return {
    files,
    remove,
    removeAllExcept: (names) => remove([...files].filter((name) => !names.includes(name))),
    partOf: async (name) => (files.has(name) ? name : Promise.reject({ code: 'photo_missing' })),
  };
}

/** Until `phone.restart`, the disk can be full, or stop for good after some writes. */
function testDisk() {
  let writesLeft = Infinity;
  let onKilled;
  const disk = {
    isFull: false,
    killAfter(writes) {
      writesLeft = writes;
      return new Promise((resolve) => (onKilled = resolve));
    },
  };

  function unlessKilled(write) {
    writesLeft -= 1;
    return writesLeft >= 0 ? write() : new Promise(() => onKilled());
  }
  AsyncStorage.setItem.mockImplementation((key, text) =>
    disk.isFull
      ? Promise.reject(new Error('database or disk is full'))
      : unlessKilled(() => AsyncStorage.multiSet([[key, text]])),
  );
  AsyncStorage.removeItem.mockImplementation((key) =>
    unlessKilled(() => AsyncStorage.multiRemove([key])),
  );
  return disk;
}

/** A new phone, signed in as `account`. */
export async function sendingPhone() {
  const server = testServer();
  const photos = testPhotos();

  function senderWith(fault) {
    const http = { request: (config) => fault(() => server.answer(config), config) };
    const api = createApi(http, { token: phone.account });
    return { ownerId: phone.account, deliver: (item) => deliver({ api, photos }, item) };
  }

  const phone = {
    server,
    photos,
    account: 'anne',
    async restart() {
      phone.disk = testDisk();
      const { drafts, outbox } = await openStorage({ sessionStore: { read() {} }, photos });
      Object.assign(phone, { drafts, outbox, draft: openDraft(drafts, 'report') });
    },
    openForm: (name) => openDraft(phone.drafts, name),
    /** The values of a report with one new photo. */
    compose(description) {
      photos.files.add(`${description}.jpg`);
      return { description, photos: [{ name: `${description}.jpg` }] };
    },
    submit({ draft, draftId = draft.id, values, fault = FAULTS.none }) {
      const content = { kind: 'reports', draftId, values };
      return phone.outbox.submit(senderWith(fault), content, { draft, isOnline: true });
    },
    /** Fills in the report form and taps Send. Unless that throws, the form is then a new one. */
    async send(description, fault) {
      const values = phone.compose(description);
      await phone.draft.keep(values);
      const outcome = await phone.submit({ draft: phone.draft, values, fault });
      phone.draft = phone.openForm('report');
      return outcome;
    },
    correct({ draftId }, description, fault) {
      const draft = phone.openForm(`outbox/${draftId}`);
      return phone.submit({ draft, draftId, values: phone.compose(description), fault });
    },
    sendNow: (fault = FAULTS.none) => phone.outbox.sendDue(senderWith(fault), { eagerly: true }),
    sendDue: (fault = FAULTS.none) => phone.outbox.sendDue(senderWith(fault), { eagerly: false }),
  };
  await AsyncStorage.clear();
  await phone.restart();
  return phone;
}
