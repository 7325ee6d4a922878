import * as Haptics from 'expo-haptics';

const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
const ignoreMissingMotor = () => {};

export const feel = {
  choice: () => Haptics.selectionAsync().catch(ignoreMissingMotor),
  success: () => Haptics.notificationAsync(Success).catch(ignoreMissingMotor),
  error: () => Haptics.notificationAsync(Failure).catch(ignoreMissingMotor),
};
