import * as Notifications from 'expo-notifications';
import { requestPermission, setChannel } from './notifications';

const CHANNEL = 'reminders';
// iOS silently drops scheduled notifications beyond this many.
const MAX_SCHEDULED = 64;

async function schedule(list, channelName) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  const soonest = list
    .filter(({ at }) => at > Date.now())
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SCHEDULED);
  if (soonest.length === 0) return;

  await setChannel(CHANNEL, channelName, Notifications.AndroidImportance.DEFAULT);
  for (const { day, at, title, body } of soonest) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { collectionDay: day } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  }
}

let lastReplacement = Promise.resolve();

export const reminders = {
  requestPermission: async () => (await requestPermission()) === 'granted',

  /** Waits for the call before it, or the two would leave a mix of their lists. */
  replaceAll(list, channelName) {
    const replace = () => schedule(list, channelName);
    lastReplacement = lastReplacement.then(replace, replace);
    return lastReplacement;
  },
};
