import { useColorScheme } from 'react-native';
import { dark, light } from '../utils/palette';

/** The theme's colours, for the few props that take no class. */
export const useColours = () => (useColorScheme() === 'dark' ? dark : light);
