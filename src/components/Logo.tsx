import Svg, { Circle, Path } from 'react-native-svg';

import { useThemeColors } from '@/theme/styles';

/** The mark of assets/logo.svg: a panel with a touch on its corner. */
export function Logo({ size }: { size: number }) {
  const colors = useThemeColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" fill="none" aria-hidden>
      <Path
        d="M26 44H11a6 6 0 0 1-6-6V15a6 6 0 0 1 6-6h35a6 6 0 0 1 6 6v8"
        stroke={colors.text}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M14 31l7-9 6 6 7-9"
        stroke={colors.text}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={46} cy={42} r={13} stroke={colors.accent} strokeWidth={3} />
      <Circle cx={46} cy={42} r={7} fill={colors.accent} />
    </Svg>
  );
}
