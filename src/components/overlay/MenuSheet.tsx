import { StyleSheet } from 'react-native';

import { useIsOffline } from '@/stores/reachabilityStore';
import { CONTROL_HEIGHT, GUTTER, SPACE } from '@/theme/metrics';

import { Icon, type IconName } from '../Icon';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Set this on every item of a menu that picks one value. */
  isChecked?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Disables the item while the server is unreachable. */
  requiresServer?: boolean;
}

export function MenuSheet({
  items,
  ...props
}: Omit<SheetProps, 'children'> & { items: MenuItem[] }) {
  const isOffline = useIsOffline();

  function selectItem(item: MenuItem) {
    // The items stay visible while the sheet slides out.
    if (!props.isOpen) return;
    props.onClose();
    item.onPress();
  }

  return (
    <Sheet {...props}>
      {items.map((item, index) => (
        <Touchable
          key={index}
          feedback="highlight"
          role={item.isChecked === undefined ? 'button' : 'radio'}
          aria-checked={item.isChecked}
          disabled={item.disabled || (item.requiresServer && isOffline)}
          onPress={() => selectItem(item)}
          style={styles.item}
        >
          {item.icon && <Icon name={item.icon} tone={item.isDestructive ? 'danger' : 'muted'} />}
          <ThemedText
            variant="rowTitle"
            tone={item.isDestructive ? 'danger' : 'text'}
            style={styles.label}
          >
            {item.label}
          </ThemedText>
          {item.isChecked && <Icon name="checkmark" tone="accent" />}
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: GUTTER,
  },
  label: { flex: 1, paddingVertical: SPACE.sm },
});
