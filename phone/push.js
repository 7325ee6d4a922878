import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushGateway } from '../utils/pushGateway';
import { readPermission, requestPermission, setChannel } from './notifications';

const dataOf = (notification) => notification.request.content.data ?? {};

export const push = {
  platform: Platform.OS,
  gateway: createPushGateway,
  permission: readPermission,
  requestPermission,

  async nameChannels({ alerts, replies }) {
    await setChannel('alerts', alerts, Notifications.AndroidImportance.HIGH);
    await setChannel('replies', replies, Notifications.AndroidImportance.DEFAULT);
  },

  token: async () => (await Notifications.getDevicePushTokenAsync()).data,

  onTokenChange(listener) {
    let lastToken;
    const subscription = Notifications.addPushTokenListener(({ data: token }) => {
      // Every call to `token()` fires this too, so a listener that calls it would loop.
      if (token === lastToken) return;
      lastToken = token;
      listener(token);
    });
    return () => subscription.remove();
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(dataOf(notification)),
    );
    return () => subscription.remove();
  },

  onOpen(listener) {
    let lastTap;
    function deliver({ notification }) {
      Notifications.clearLastNotificationResponse();
      // The tap that starts the app can arrive both ways. Pushes about one subject share their
      // identifier, so the date tells them apart.
      const tap = `${notification.request.identifier} ${notification.date}`;
      if (tap === lastTap) return;
      lastTap = tap;
      listener(dataOf(notification));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    const startingTap = Notifications.getLastNotificationResponse();
    if (startingTap) deliver(startingTap);
    return () => subscription.remove();
  },
};
