import { Text, type TextProps } from 'react-native';

import type { Tone } from '@/theme/colorSchemes';
import { useThemeColors } from '@/theme/styles';
import { TEXT_STYLES, type TextVariant } from '@/theme/textStyles';

const DEFAULT_TONES: Partial<Record<TextVariant, Tone>> = {
  label: 'muted',
  caption: 'muted',
  mono: 'muted',
  overline: 'faint',
};

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function ThemedText({ variant = 'body', tone, style, ...props }: Props) {
  const color = useThemeColors()[tone ?? DEFAULT_TONES[variant] ?? 'text'];
  return <Text style={[TEXT_STYLES[variant], { color }, style]} {...props} />;
}
