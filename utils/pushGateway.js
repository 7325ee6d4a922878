import i18next from 'i18next';

/** Tells the town hall's server which alerts this phone should be sent. */
export function createPushGateway(api) {
  let pushToken = null;

  return {
    async register(token, platform, topics) {
      // Kept before the answer comes: a call whose answer is lost may still have registered it.
      pushToken = token;
      const language = i18next.resolvedLanguage;
      await api.put('/devices', { pushToken, platform, topics, language });
    },

    updateTopics: (topics) => api.put('/me/topics', { topics }),

    async unregister() {
      if (pushToken) await api.delete('/devices', { pushToken });
    },
  };
}
