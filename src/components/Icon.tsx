import Ionicons from '@expo/vector-icons/Ionicons';

import type { Tone } from '@/theme/colorSchemes';
import { useThemeColors } from '@/theme/styles';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text next to it supplies the accessible name. */
export function Icon({ name, size = 20, tone = 'muted' }: Props) {
  return <Ionicons name={name} size={size} color={useThemeColors()[tone]} aria-hidden />;
}
