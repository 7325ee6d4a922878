import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColours } from '../../hooks/useColours';

/** A stack of screens that slide in from the right, unless the phone asks for less motion. */
export function Screens() {
  const { background } = useColours();
  const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background } }}>
      {/* Only a swipe from the edge goes back: one from anywhere would compete with maps. */}
      <Stack screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }} />
    </ThemeProvider>
  );
}
