import { Platform } from 'react-native';
import { apple } from './apple';
import { google } from './google';

export const signIn = { providers: Platform.OS === 'ios' ? [apple, google] : [google] };
