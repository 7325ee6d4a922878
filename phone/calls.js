import { openURL } from 'expo-linking';
import { dialable } from '../rules/phoneNumbers';

// `canOpenURL` can be wrong both ways, so trying is the only test.
async function tryToOpen(url) {
  try {
    await openURL(url);
    return true;
  } catch {
    return false;
  }
}

export const calls = {
  call: (number) => tryToOpen(`tel:${dialable(number)}`),
  text: (number) => tryToOpen(`sms:${dialable(number)}`),
};
