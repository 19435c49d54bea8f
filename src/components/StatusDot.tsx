import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/theme/colorSchemes';
import { useThemeColors } from '@/theme/styles';

/** The success tone is a disc and any other a ring, so that colour is not the only difference. */
export function StatusDot({ tone }: { tone: Tone }) {
  const color = useThemeColors()[tone];
  const fill = tone === 'success' ? color : 'none';
  return (
    <Svg width={8} height={8} aria-hidden style={{ flexShrink: 0 }}>
      <Circle cx={4} cy={4} r={3.2} stroke={color} strokeWidth={1.5} fill={fill} />
    </Svg>
  );
}
