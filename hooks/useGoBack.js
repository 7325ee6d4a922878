import { router, useNavigation } from 'expo-router';

/** Leaves this screen, and only this one, however often it is called. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
