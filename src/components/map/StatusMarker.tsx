import Svg, { Circle, Path, Text } from 'react-native-svg';

import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { useThemeColors } from '@/theme/styles';
import { FONT_FAMILY } from '@/theme/textStyles';

const CENTER = MIN_TARGET_SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: 18, strokeWidth: 4 };
const RING_LENGTH = 2 * Math.PI * RING.r;
const CHECK_PATH = 'M16.5 22.5l4 4 7-8';
const CROSS_PATH = 'M18 18l8 8m0-8l-8 8';

interface Props {
  deviceCount: number;
  offlineCount: number;
  isSelected: boolean;
}

/** A disc with a check or a cross for one panel, and a ring divided by status for several. */
export function StatusMarker(props: Props) {
  return (
    <Svg width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} aria-hidden>
      {props.deviceCount === 1 ? <StatusDisc {...props} /> : <StatusRing {...props} />}
    </Svg>
  );
}

function StatusDisc({ offlineCount, isSelected }: Props) {
  const colors = useThemeColors();
  const isOnline = offlineCount === 0;
  return (
    <>
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={isSelected ? 17 : 13}
        fill={isOnline ? colors.success : colors.danger}
        stroke={isSelected ? colors.text : colors.page}
        strokeWidth={3}
      />
      <Path
        d={isOnline ? CHECK_PATH : CROSS_PATH}
        fill="none"
        stroke={colors.page}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

function StatusRing({ deviceCount, offlineCount, isSelected }: Props) {
  const colors = useThemeColors();
  const offlineLength = (RING_LENGTH * offlineCount) / deviceCount;
  return (
    <>
      <Circle {...RING} fill={isSelected ? colors.text : colors.raised} stroke={colors.success} />
      <Circle
        {...RING}
        fill="none"
        stroke={colors.danger}
        strokeDasharray={[offlineLength, RING_LENGTH]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
      <Text
        x={CENTER}
        y={CENTER + 4.5}
        textAnchor="middle"
        fontFamily={FONT_FAMILY.semibold}
        fontSize={deviceCount < 1000 ? 13 : 10}
        fill={isSelected ? colors.page : colors.text}
      >
        {deviceCount}
      </Text>
    </>
  );
}
