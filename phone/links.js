import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { isWebAddress } from './webAddress';

export const links = {
  async open(url) {
    if (!isWebAddress(url) && !/^mailto:/i.test(url)) {
      throw new Error('Only web and email links are opened.');
    }
    await openURL(url);
  },

  async openDocument(url) {
    if (!isWebAddress(url)) throw new Error('Only web documents are opened.');
    // Android's in-app browser shows no PDF, so the phone chooses an app that does.
    if (Platform.OS === 'android') await openURL(url);
    else await openBrowserAsync(url);
  },

  openSettings,
};
