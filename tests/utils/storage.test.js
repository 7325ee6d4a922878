import { FAULTS, sendingPhone } from './support/sendingPhone';

const AsyncStorage = jest.requireMock('@react-native-async-storage/async-storage');

// Phones hold rows like this one. A release that cannot read it strands their reports.
const VERSION_1 = {
  version: 1,
  value: {
    draftId: 'first',
    ownerId: 'anne',
    kind: 'reports',
    values: { description: 'Lamp', photos: [] },
    corrected: false,
    createdAt: 0,
    state: 'waiting',
    reason: null,
    failures: 0,
    notBefore: 0,
  },
};

let phone;
beforeEach(async () => {
  phone = await sendingPhone();
});

test('a report stored in format 1 is sent', async () => {
  await AsyncStorage.setItem('outbox:first', JSON.stringify(VERSION_1));
  await phone.restart();

  await phone.sendNow();

  expect(phone.server.reports()).toMatchObject([{ description: 'Lamp' }]);
});

describe.each([
  ['is cut short', JSON.stringify(VERSION_1).slice(0, 40)],
  ['a later release wrote', JSON.stringify({ ...VERSION_1, version: 2 })],
  ['has the wrong shape', JSON.stringify(VERSION_1).replace('[]', '7')],
])('an outbox row that %s', (_, row) => {
  beforeEach(async () => {
    await AsyncStorage.setItem('outbox:first', row);
    phone.photos.files.add('its.jpg');
    await phone.restart();
  });

  test('is counted', () => {
    expect(phone.outbox.unreadableCount).toBe(1);
  });

  test('is left as it is, with its photos, when another report is sent', async () => {
    await phone.send('Pothole');

    expect(await AsyncStorage.getItem('outbox:first')).toBe(row);
    expect([...phone.photos.files]).toEqual(['its.jpg']);
  });
});

test('a row that the phone fails to read does not keep the app from starting', async () => {
  await phone.send('Lamp', FAULTS.unreachable);
  await phone.send('Pothole', FAULTS.unreachable);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  await phone.restart();

  expect(phone.outbox.items()).toMatchObject([{ values: { description: 'Pothole' } }]);
});

test('start-up keeps only the photos of drafts and waiting reports', async () => {
  await phone.send('Waiting', FAULTS.unreachable);
  await phone.draft.keep(phone.compose('Draft'));
  phone.photos.files.add('Removed.jpg');

  await phone.restart();

  expect([...phone.photos.files]).toEqual(['Waiting.jpg', 'Draft.jpg']);
});

test('a kill as the outbox takes a report does not leave it in its form as well', async () => {
  const values = phone.compose('Lamp');
  await phone.draft.keep(values);
  await Promise.race([phone.disk.killAfter(1), phone.submit({ draft: phone.draft, values })]);

  await phone.restart();

  expect(phone.outbox.items()).toMatchObject([{ values }]);
  expect(phone.draft.restoredValues).toBeUndefined();
});

test('clearing the drafts also takes those that cannot be read', async () => {
  await AsyncStorage.setItem('drafts:report', '{"version":2}');
  await phone.restart();

  await phone.drafts.clear();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
