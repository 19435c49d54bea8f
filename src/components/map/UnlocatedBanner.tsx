import { useTranslation } from 'react-i18next';

import { BORDER_WIDTH, GUTTER, MIN_TARGET_SIZE, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { Chevron } from '../Chevron';
import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

interface Props {
  deviceCount: number;
  onPress: () => void;
}

/** One line, unlike `Banner`, so that it leaves the map its space. */
export function UnlocatedBanner({ deviceCount, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.banner}>
      <Icon name="warning-outline" tone="warning" />
      <ThemedText variant="label" tone="text" style={styles.label}>
        {t('map.unlocatedCount', { count: deviceCount })}
      </ThemedText>
      <Chevron />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: GUTTER,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.hairline,
  },
  label: { flex: 1 },
}));
