import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/theme/styles';

const ASPECT_RATIO = 120 / 88;

/** A panel whose screen shows a pulse while it is online, and a flat line otherwise. */
export function PanelIllustration({ width, isOnline }: { width: number; isOnline: boolean }) {
  const colors = useThemeColors();
  const lineColor = isOnline ? colors.accent : colors.faint;
  return (
    <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 120 88" fill="none" aria-hidden>
      <Rect
        x={0.5}
        y={0.5}
        width={119}
        height={87}
        rx={10}
        fill={colors.raised}
        stroke={colors.rim}
      />
      <Rect x={8} y={8} width={104} height={62} rx={4} fill={colors.page} />
      {isOnline && <Rect x={8} y={8} width={104} height={62} rx={4} fill={colors.accentFill} />}
      <Path d="M8 24h104M8 39h104M8 54h104M34 8v62M60 8v62M86 8v62" stroke={colors.hairline} />
      <G stroke={lineColor} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        {isOnline ? (
          <Path d="M18 39h22l7-18 13 36 8-24 4 6h30" />
        ) : (
          <Path d="M18 39h84" strokeDasharray="2 7" />
        )}
      </G>
      <Circle cx={14} cy={79} r={2.5} fill={isOnline ? colors.success : colors.rim} />
      <Path
        d="M78 79h6M90 79h6M102 79h6"
        stroke={colors.rim}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
