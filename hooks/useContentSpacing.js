import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GUTTER = 20;

/** The padding that lets content scroll clear of the floating tab bar or the home bar. */
export function useContentSpacing() {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return {
    paddingTop: 12,
    paddingLeft: GUTTER,
    paddingRight: GUTTER,
    paddingBottom: GUTTER + (tabBarHeight ?? insets.bottom),
  };
}
