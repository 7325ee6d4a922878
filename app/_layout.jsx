import './globals.css';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Background } from '../components/shell/Background';
import { Providers } from '../components/shell/Providers';
import { Screens } from '../components/shell/Screens';
import { Dialog } from '../components/ui/Dialog';
import { Toasts } from '../components/ui/Toasts';
import { speakPhonesLanguage } from '../utils/i18n';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

// A screen opened by a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: '(main)' };

const FONTS = {
  ...Ionicons.font,
  'SpaceGrotesk-Regular': require('../assets/fonts/SpaceGrotesk-Regular.ttf'),
  'SpaceGrotesk-Bold': require('../assets/fonts/SpaceGrotesk-Bold.ttf'),
};

preventAutoHideAsync();
speakPhonesLanguage();

function App() {
  useEffect(() => {
    hideAsync();
  }, []);

  return (
    <>
      <StatusBar style="auto" />
      <Screens />
      <Background />
      <Dialog />
      <Toasts />
    </>
  );
}

export default function RootLayout() {
  const [hasFonts, fontError] = useFonts(FONTS);
  return <Providers>{(hasFonts || fontError) && <App />}</Providers>;
}
