import { useColorScheme } from 'react-native';
import { dark, light } from '../../utils/palette';

export const useColours = () => (useColorScheme() === 'dark' ? dark : light);
