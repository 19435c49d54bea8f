import type { ViewStyle } from 'react-native';

import type { ColorScheme } from './colorSchemes';
import { BORDER_WIDTH, CORNER } from './metrics';

/** The surface of cards, fields, chips and badges. */
export function getCardSurface(colors: ColorScheme, borderRadius: number = CORNER.md) {
  return {
    backgroundColor: colors.fill,
    borderColor: colors.hairline,
    borderWidth: BORDER_WIDTH,
    borderRadius,
  } satisfies ViewStyle;
}

/** The surface of what floats above a page, such as a toast or the selection bar. */
export function getFloatingSurface(colors: ColorScheme) {
  return {
    backgroundColor: colors.raised,
    borderColor: colors.rim,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER.lg,
  } satisfies ViewStyle;
}
