import 'react-native-gesture-handler/jestSetup';
import './styles';
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

// Libraries whose native half is missing under Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));

// Node's networking takes the place of the phone's.
performance.markResourceTiming = () => {};
const { fetch, FormData, WebSocket } = require('undici');
Object.assign(globalThis, { fetch, FormData, WebSocket });

// A list draws its rows once it has measured itself and them.
globalThis.nativeFabricUIManager = {};
View.prototype.measure = (report) => report(0, 0, 390, 90);
ScrollView.prototype.measure = (report) => report(0, 0, 390, 2000);

configure({ asyncUtilTimeout: 30_000 });

// Answers from a real server arrive in their own time, never inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const complaints = [];
beforeEach(() => {
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});
afterEach(() => expect(complaints.splice(0)).toEqual([]));
