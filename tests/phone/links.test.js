import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { links } from '../../phone/links';
import { androidTest, iosTest } from './support/platforms';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
afterEach(jest.clearAllMocks);

const PDF = 'https://village.example/files/1';

test.each(['https://village.example', 'mailto:mairie@village.example'])(
  '%s is opened',
  async (url) => {
    await links.open(url);
    expect(openURL).toHaveBeenCalledWith(url);
  },
);

test.each(['open', 'openDocument'])('%s refuses a link into another app', async (method) => {
  await expect(links[method]('intent://pay')).rejects.toThrow('Only web');
});

test('a link that no app takes is rejected', async () => {
  openURL.mockRejectedValueOnce(new Error('No mail app'));
  await expect(links.open('mailto:mairie@village.example')).rejects.toThrow('No mail app');
});

iosTest('a PDF opens inside the app', async () => {
  await links.openDocument(PDF);
  expect(openBrowserAsync).toHaveBeenCalledWith(PDF);
});

androidTest('a PDF goes to an app that can show it', async () => {
  await links.openDocument(PDF);
  expect(openURL).toHaveBeenCalledWith(PDF);
});

test("the app's settings can be opened", async () => {
  await links.openSettings();
  expect(openSettings).toHaveBeenCalled();
});
