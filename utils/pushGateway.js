import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';

// On disk, because turning notifications off in the phone's settings can kill the app.
const REGISTERED_TOKEN = 'push.registeredToken';

/** Tells the town hall's server which alerts this phone should be sent. */
export function createPushGateway(api) {
  async function unregisterAnyBut(keptToken) {
    const pushToken = await AsyncStorage.getItem(REGISTERED_TOKEN);
    if (!pushToken || pushToken === keptToken) return;
    await api.delete('/devices', { pushToken });
    await AsyncStorage.removeItem(REGISTERED_TOKEN);
  }

  return {
    async register(pushToken, platform, topics) {
      await unregisterAnyBut(pushToken);
      // Kept before the answer comes: a call whose answer is lost may still have registered it.
      await AsyncStorage.setItem(REGISTERED_TOKEN, pushToken);
      const language = i18next.resolvedLanguage;
      await api.put('/devices', { pushToken, platform, topics, language });
    },

    updateTopics: (topics) => api.put('/me/topics', { topics }),

    unregister: () => unregisterAnyBut(null),
  };
}
