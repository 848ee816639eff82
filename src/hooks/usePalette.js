import { useColorScheme } from 'react-native';
import { PALETTES } from '../config/theme';

export function usePalette() {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
