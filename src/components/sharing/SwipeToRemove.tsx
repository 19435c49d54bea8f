import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { triggerHaptic } from '@/lib/triggerHaptic';
import { CORNER, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { Icon } from '../Icon';

const COMMIT_DISTANCE = 84;
const MAX_DISTANCE = 168;

interface Props {
  isEnabled: boolean;
  onRemove: () => void;
  /** Disable the controls while `isSwiping`, so that a swipe does not end as a press on one. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Calls `onRemove` when a leftward swipe is released past `COMMIT_DISTANCE`, and slides back. */
export function SwipeToRemove({ isEnabled, onRemove, children }: Props) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function commitSwipe() {
    swipeableRef.current?.close();
    triggerHaptic('swipeThreshold');
    onRemove();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      rightThreshold={COMMIT_DISTANCE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={commitSwipe}
      onSwipeableClose={() => setIsSwiping(false)}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="person-remove" size={24} tone="onAccent" />
        </View>
      )}
    >
      <View style={styles.content}>{children(isSwiping)}</View>
    </Swipeable>
  );
}

const useStyles = defineStyles((colors) => ({
  content: { borderRadius: CORNER.md, backgroundColor: colors.page },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    width: MAX_DISTANCE,
    paddingRight: SPACE.xxl,
    borderRadius: CORNER.md,
    backgroundColor: colors.danger,
  },
}));
