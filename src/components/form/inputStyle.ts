import type { TextStyle } from 'react-native';

import type { ColorScheme } from '@/theme/colorSchemes';
import { FONT_FAMILY } from '@/theme/textStyles';

/** The style of a `TextInput` whose container draws the border and the focus indicator. */
export function getInputStyle(colors: ColorScheme) {
  return {
    flex: 1,
    minWidth: 0,
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  } satisfies TextStyle;
}
