import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { KeyName } from '@/monitor/keysyms';
import { CORNER, MIN_TARGET_SIZE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { Icon, type IconName } from '../Icon';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

const KEY_GAP = 2;

/** On a narrow phone each group wraps onto its own line. */
const KEY_GROUPS: { name: KeyName; icon?: IconName }[][] = [
  [
    { name: 'left', icon: 'arrow-back' },
    { name: 'up', icon: 'arrow-up' },
    { name: 'down', icon: 'arrow-down' },
    { name: 'right', icon: 'arrow-forward' },
  ],
  [
    { name: 'escape' },
    { name: 'tab' },
    { name: 'backspace', icon: 'backspace-outline' },
    { name: 'enter', icon: 'return-down-back' },
  ],
];

/** The keys that a phone's keyboard lacks, or that it applies to its own text. */
export function KeyRow({
  disabled,
  onPress,
}: {
  disabled: boolean;
  onPress: (key: KeyName) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {KEY_GROUPS.map((keys, index) => (
        <View key={index} style={styles.group}>
          {keys.map(({ name, icon }) => (
            <Touchable
              key={name}
              aria-label={t(`monitor.keys.${name}`)}
              disabled={disabled}
              onPress={() => onPress(name)}
              style={styles.key}
            >
              {icon ? (
                <Icon name={icon} tone="text" />
              ) : (
                <ThemedText variant="label" tone="text">
                  {t(`monitor.keys.${name}`)}
                </ThemedText>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP },
  group: { flexGrow: 1, flexDirection: 'row', gap: KEY_GAP },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: CORNER.sm,
    backgroundColor: colors.raised,
  },
}));
