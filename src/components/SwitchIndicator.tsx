import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { CORNER } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { FAST_TRANSITION } from '@/theme/transitions';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 18;
const TRACK_INSET = 3;

/** Shows the state of the switch row that contains it. The row takes the press. */
export function SwitchIndicator({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, FAST_TRANSITION) }],
  }));
  return (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, isChecked && styles.checkedThumb, thumbPosition]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_INSET,
    padding: TRACK_INSET,
    borderRadius: CORNER.pill,
    backgroundColor: colors.rim,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: CORNER.pill,
    backgroundColor: colors.muted,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
