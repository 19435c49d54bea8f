import { Easing, type WithTimingConfig } from 'react-native-reanimated';

const easing = Easing.out(Easing.cubic);

/** Reanimated skips both when the system's reduced-motion setting is on. */
export const FAST_TRANSITION = { duration: 160, easing } satisfies WithTimingConfig;
export const SLOW_TRANSITION = { duration: 220, easing } satisfies WithTimingConfig;
