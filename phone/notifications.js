import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ASKED = 'phone.hasAskedToNotify';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function readPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later say `denied` before the resident has ever been asked.
  if (status === 'denied' && canAskAgain && !(await AsyncStorage.getItem(ASKED))) {
    return 'undetermined';
  }
  return status;
}

export async function requestPermission() {
  const { status } = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(ASKED, 'true');
  return status;
}

/** Creates an Android channel, or renames it. */
export async function setChannel(id, name, importance) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, { name, importance });
}
