import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createSharing } from '../../phone/sharing';
import { androidTest, iosTest } from './support/platforms';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();
afterEach(() => shareAsync.mockReset());

const myData = { name: 'my-data.json', mimeType: 'application/json', text: '{"name":"Zoé"}' };
const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

test("text goes to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await createSharing().shareText({ title: 'News', message: 'The bell rings again' });
  expect(share).toHaveBeenCalledWith(
    { title: 'News', message: 'The bell rings again' },
    { subject: 'News' },
  );
});

test('a file is shared with its name, type and text', async () => {
  let seen;
  shareAsync.mockImplementation(async (_uri, { mimeType }) => {
    seen = { name: sharedFile().name, mimeType, text: await sharedFile().text() };
  });
  await createSharing().shareFile(myData);
  expect(seen).toEqual(myData);
});

iosTest('the file is deleted as the sheet closes', async () => {
  await createSharing().shareFile(myData);
  expect(sharedFile().exists).toBe(false);
});

androidTest('the file stays a short while for the chosen app to read', async () => {
  await createSharing().shareFile(myData);
  expect(sharedFile().exists).toBe(true);
  jest.runAllTimers();
  expect(sharedFile().exists).toBe(false);
});

test('a file that could not be shared is deleted', async () => {
  shareAsync.mockRejectedValue(new Error('Sharing failed'));
  await expect(createSharing().shareFile(myData)).rejects.toThrow('Sharing failed');
  jest.runAllTimers();
  expect(sharedFile().exists).toBe(false);
});

test('a file left when the app was killed is deleted at the next start', () => {
  shareAsync.mockReturnValue(new Promise(() => {}));
  createSharing().shareFile(myData);
  createSharing();
  expect(sharedFile().exists).toBe(false);
});
