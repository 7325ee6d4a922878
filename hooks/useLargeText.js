import { useWindowDimensions } from 'react-native';

/** Whether the phone's text is so large that decoration should give its room to words. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.25;
