import './globals.css';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Background } from '../components/shell/Background';
import { Providers } from '../components/shell/Providers';
import { Screens } from '../components/shell/Screens';
import { Dialog } from '../components/ui/Dialog';
import { Toasts } from '../components/ui/Toasts';
import { languageAmong, speakPhonesLanguage } from '../utils/i18n';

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
  const { i18n } = useTranslation();
  const language = languageAmong(useLocales());

  // Android does not restart an app when its language changes.
  useEffect(() => {
    if (language !== i18n.language) i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    hideAsync();
  }, []);

  return (
    <>
      <StatusBar style="auto" />
      <Screens key={i18n.language} />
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
