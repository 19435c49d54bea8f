import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBackButton } from '@/navigation/useBackButton';
import { SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getFloatingSurface } from '@/theme/surfaces';

import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

interface Props {
  selectedCount: number;
  onCancel: () => void;
  /** The `IconButton`s that act on the selection. */
  children: ReactNode;
}

/** The footer of a list in selection mode. */
export function SelectionToolbar({ selectedCount, onCancel, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  useBackButton(true, onCancel);
  return (
    <View role="toolbar" style={styles.toolbar}>
      <IconButton icon="close" label={t('common.cancelSelection')} onPress={onCancel} />
      <ThemedText variant="label" tone="text" style={styles.count}>
        {t('common.selectedCount', { count: selectedCount })}
      </ThemedText>
      {children}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  toolbar: {
    ...getFloatingSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: SPACE.xs,
  },
  count: { flex: 1 },
}));
