import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { triggerHaptic } from '@/lib/triggerHaptic';
import { BORDER_WIDTH, CORNER, MIN_TARGET_SIZE, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';
import { SLOW_TRANSITION } from '@/theme/transitions';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const segmentWidth = (trackWidth - 2 * BORDER_WIDTH) / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbIndex = useDerivedValue(() => withTiming(selectedIndex, SLOW_TRANSITION));
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbIndex.get() * segmentWidth }],
  }));

  function selectValue(newValue: Value) {
    if (newValue === value) return;
    triggerHaptic('choice');
    onChange(newValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={styles.track}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
    >
      {trackWidth > 0 && (
        <Animated.View
          style={[styles.thumb, { width: segmentWidth - 2 * THUMB_INSET }, thumbPosition]}
        />
      )}
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => selectValue(option.value)}
          style={styles.segment}
        >
          <ThemedText
            variant="label"
            tone={option.value === value ? 'accentText' : 'muted'}
            style={styles.label}
          >
            {option.label}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { ...getCardSurface(colors, CORNER.pill), flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: THUMB_INSET,
    borderRadius: CORNER.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.sm,
  },
  label: { textAlign: 'center' },
}));
