import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles } from '@/theme/styles';

/** Keeps a row from flashing when the touch turns out to be a scroll. */
const ROW_FEEDBACK_DELAY_MS = 80;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Rows highlight, controls dim, and solid buttons dim slightly. */
  feedback?: 'highlight' | 'dim' | 'dimSlightly';
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of everything that can be pressed. */
export function Touchable({ feedback = 'dim', style, onPress, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      unstable_pressDelay={feedback === 'highlight' ? ROW_FEEDBACK_DELAY_MS : 0}
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
      onPress={() => onPress?.()}
      {...props}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  highlight: { backgroundColor: colors.highlight },
  dim: { opacity: 0.74 },
  dimSlightly: { opacity: 0.88 },
  disabled: { opacity: 0.5 },
}));
