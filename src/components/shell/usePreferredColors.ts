import { useColorScheme } from 'react-native';

import { usePreferenceStore } from '@/stores/preferenceStore';
import { COLOR_SCHEMES, type ColorScheme } from '@/theme/colorSchemes';

export function usePreferredColors(): ColorScheme {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const appearance = usePreferenceStore((state) => state.appearance);
  return COLOR_SCHEMES[appearance === 'system' ? systemScheme : appearance];
}
