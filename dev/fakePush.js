import { Platform } from 'react-native';
import { createPushGateway } from '../utils/pushGateway';

const randomToken = () =>
  Array.from({ length: 64 }, () => Math.floor(Math.random() * 16).toString(16)).join('');

function createSignal() {
  const listeners = new Set();
  return {
    isHeard: () => listeners.size > 0,
    send: (value) => listeners.forEach((listener) => listener(value)),
    listen(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/**
 * The push service without Apple or Google. It registers with the real API.
 * `answer` is what the resident says when asked for permission.
 */
export function createFakePush({
  permission = 'undetermined',
  answer = 'granted',
  token = randomToken(),
} = {}) {
  const registrations = [];
  const [rotated, received, opened] = [createSignal(), createSignal(), createSignal()];
  const tapsBeforeStart = [];

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    gateway(api) {
      const gateway = createPushGateway(api);
      return {
        ...gateway,
        async register(token, platform, topics) {
          await gateway.register(token, platform, topics);
          registrations.push({ token, platform, topics });
        },
      };
    },
    nameChannels: async () => {},
    permission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = answer;
      return permission;
    },
    token: async () => token,
    onTokenChange: rotated.listen,
    onReceive: received.listen,
    onOpen(listener) {
      tapsBeforeStart.splice(0).forEach((data) => listener(data));
      return opened.listen(listener);
    },

    registrations,
    receive: received.send,
    /** Before the app listens, this is the tap that starts it. */
    open(data) {
      if (opened.isHeard()) opened.send(data);
      else tapsBeforeStart.push(data);
    },
    rotateToken(newToken) {
      token = newToken;
      rotated.send(token);
    },
    setPermission(value) {
      permission = value;
    },
  };
}
