import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { triggerHaptic } from '@/lib/triggerHaptic';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { dismissToast, useToastStore } from '@/stores/toastStore';
import { GUTTER, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getFloatingSurface } from '@/theme/surfaces';
import { FAST_TRANSITION } from '@/theme/transitions';

import { TONE_ICONS } from '../Banner';
import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

const DURATIONS_MS = { success: 3000, warning: 7000, danger: 9000 };
/** Clears the tab bar and a page's footer. */
const BOTTOM_OFFSET = 80;

/** Shows the current toast. Mounted once, at the root. */
export function ToastOutlet() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.title ? `${toast.title}. ${toast.message}` : toast?.message);

  useEffect(() => {
    if (!toast) return;
    triggerHaptic(toast.tone === 'danger' ? 'failure' : toast.tone);
    const timer = setTimeout(dismissToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  function handlePress() {
    dismissToast();
    toast?.onPress?.();
  }

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(FAST_TRANSITION.duration)}
      pointerEvents="box-none"
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Touchable testID="toast" onPress={handlePress} style={styles.toast}>
        <Icon name={TONE_ICONS[toast.tone]} tone={toast.tone} />
        <View style={styles.texts}>
          {toast.title ? (
            <ThemedText variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
              {toast.title}
            </ThemedText>
          ) : null}
          <ThemedText numberOfLines={5}>{toast.message}</ThemedText>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center' },
  toast: {
    ...getFloatingSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  texts: { flexShrink: 1, maxWidth: 400 },
}));
