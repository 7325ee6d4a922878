import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const { AndroidHaptics, NotificationFeedbackType } = Haptics;

// Android's own effects obey the phone's touch feedback setting. The others drive its motor regardless.
const EFFECTS = Platform.select({
  android: {
    choice: () => Haptics.performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
    success: () => Haptics.performAndroidHapticsAsync(AndroidHaptics.Confirm),
    error: () => Haptics.performAndroidHapticsAsync(AndroidHaptics.Reject),
  },
  default: {
    choice: () => Haptics.selectionAsync(),
    success: () => Haptics.notificationAsync(NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(NotificationFeedbackType.Error),
  },
});

const ifSupported = (effect) => () => effect().catch(() => {});

export const feel = {
  choice: ifSupported(EFFECTS.choice),
  success: ifSupported(EFFECTS.success),
  error: ifSupported(EFFECTS.error),
};
