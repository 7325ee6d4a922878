import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSavedContent } from '../../utils/savedContent';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const ANDROID_ROW_BYTES = 2_000_000;

let disk;

beforeEach(async () => {
  await AsyncStorage.clear();
  ({ disk } = await openSavedContent());
});

const textsAfterRestart = async () => Object.fromEntries((await openSavedContent()).texts);

async function storedRows() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.map(([, row]) => Buffer.from(row));
}

test('a text of several rows comes back whole', async () => {
  const text = Array.from({ length: 200_000 }, (_, index) => index).join();

  await disk.save('directory', text);

  expect((await textsAfterRestart()).directory === text).toBe(true);
});

test('no row is larger than Android can read', async () => {
  await disk.save('directory', '’'.repeat(1_000_000));

  const sizes = (await storedRows()).map((row) => row.length);
  expect(sizes.map((size) => size < ANDROID_ROW_BYTES)).toEqual([true, true, true]);
});

test('a row is never cut inside an emoji', async () => {
  const text = `a${'🎉'.repeat(300_000)}`;

  await disk.save('news', text);

  expect((await storedRows()).join('') === text).toBe(true);
});

test('a shorter text leaves none of the longer one behind', async () => {
  await disk.save('directory', 'a'.repeat(1_000_000));

  await disk.save('directory', 'short');

  expect((await textsAfterRestart()).directory.length).toBe('short'.length);
});

test('a text that would leave no room for drafts is not saved', async () => {
  await disk.save('emergency', '112');

  await disk.save('directory', 'a'.repeat(5_000_000));

  expect(Object.keys(await textsAfterRestart())).toEqual(['emergency']);
});

test('the largest text gives way when there is no room left', async () => {
  await disk.save('directory', 'a'.repeat(4_499_999));

  await disk.save('emergency', '112');

  expect(Object.keys(await textsAfterRestart())).toEqual(['emergency']);
});

test('a write that fails leaves the earlier text', async () => {
  await disk.save('news', 'earlier');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk full'));

  await disk.save('news', 'later');

  expect(await textsAfterRestart()).toEqual({ news: 'earlier' });
});

test('a disk that cannot be read opens empty', async () => {
  await disk.save('news', 'earlier');
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big'));

  expect(await textsAfterRestart()).toEqual({});
});
