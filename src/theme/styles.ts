import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLOR_SCHEMES, type ColorScheme } from './colorSchemes';

export const ColorSchemeContext = createContext(COLOR_SCHEMES.dark);

export function useThemeColors(): ColorScheme {
  return use(ColorSchemeContext);
}

/** Builds one style sheet per colour scheme, and returns a hook that selects the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ColorScheme) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(COLOR_SCHEMES.dark)),
    light: StyleSheet.create(buildStyles(COLOR_SCHEMES.light)),
  };
  return function useStyles() {
    return styleSheets[useThemeColors().name];
  };
}
