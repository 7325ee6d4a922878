import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader say `message`. Unless told to queue it, VoiceOver cuts off the last one. */
export const announce = Platform.select({
  ios: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  default: (message) => AccessibilityInfo.announceForAccessibility(message),
});
