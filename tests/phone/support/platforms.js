import { Platform } from 'react-native';

const only = (os) => (name, body) => {
  if (Platform.OS === os) test(name, body);
};

export const iosTest = only('ios');
export const androidTest = only('android');
