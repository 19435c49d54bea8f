export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 34, lineHeight: 41 },
  heading: { fontFamily: FONT_FAMILY.semibold, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 21 },
  action: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: FONT_FAMILY.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: FONT_FAMILY.mono, fontSize: 12, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
