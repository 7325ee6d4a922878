import Toast from 'react-native-toast-message';
import { announce } from './announce';
import { feel } from './haptics';

// Long enough for a slow reader, and longer when there is a button to reach.
const READING_MS = 6000;
const RETRY_MS = 15_000;

function show(type, message, onRetry) {
  Toast.show({
    type,
    text1: message,
    props: { onRetry },
    visibilityTime: onRetry ? RETRY_MS : READING_MS,
  });
  announce(message);
}

export function showSuccess(message) {
  feel.success();
  show('success', message);
}

export function showInfo(message) {
  show('info', message);
}

export function showError(message, onRetry) {
  feel.error();
  show('error', message, onRetry);
}

export const hideToast = () => Toast.hide();
