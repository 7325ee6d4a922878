export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const addListener = () => jest.fn(() => ({ remove: jest.fn() }));
export const addNotificationReceivedListener = addListener();
export const addNotificationResponseReceivedListener = addListener();
export const addPushTokenListener = addListener();

export const cancelAllScheduledNotificationsAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const getDevicePushTokenAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
