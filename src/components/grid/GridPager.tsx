import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { IconButton } from '../IconButton';
import { ThemedText } from '../ThemedText';

interface Props {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

export function GridPager({ pageIndex, pageCount, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t('monitor.grid.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <ThemedText variant="label" aria-live="polite">
        {t('monitor.grid.page', { pageNumber: pageIndex + 1, pageCount })}
      </ThemedText>
      <IconButton
        icon="chevron-forward"
        label={t('monitor.grid.nextPage')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
});
