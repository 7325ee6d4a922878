import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives the app and AsyncStorage does not, so a session without this mark
// was left by an earlier installation.
const INSTALLATION_MARK = 'phone.hasStoredSession';

export const sessionStore = {
  async read() {
    if (!(await AsyncStorage.getItem(INSTALLATION_MARK))) {
      await SecureStore.deleteItemAsync(KEY, OPTIONS);
      return null;
    }
    // A damaged keystore must not keep anyone from the emergency numbers: start as a guest.
    return JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null));
  },

  async write(session) {
    await SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARK, 'true');
  },
};
