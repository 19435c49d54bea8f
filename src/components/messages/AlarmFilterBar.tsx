import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { Chip } from '../Chip';
import { ChipBar } from '../ChipBar';
import type { AlarmFilter } from './useFilteredFeed';

const TYPE_OPTIONS = [null, 'offline', 'online', 'custom'] as const;

interface Props {
  filter: AlarmFilter;
  onChange: (filter: AlarmFilter) => void;
}

export function AlarmFilterBar({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isUnreadOnly } = filter;
  return (
    <ChipBar>
      <Chip
        role="checkbox"
        label={t('messages.unread')}
        icon={isUnreadOnly ? 'checkbox' : 'square-outline'}
        isSelected={isUnreadOnly}
        onPress={() => onChange({ ...filter, isUnreadOnly: !isUnreadOnly })}
      />
      <View style={styles.divider} />
      {TYPE_OPTIONS.map((type) => (
        <Chip
          key={type}
          label={t(`messages.types.${type ?? 'all'}`)}
          isSelected={filter.type === type}
          onPress={() => onChange({ ...filter, type })}
        />
      ))}
    </ChipBar>
  );
}

const useStyles = defineStyles((colors) => ({
  divider: { width: BORDER_WIDTH, marginVertical: SPACE.md, backgroundColor: colors.rim },
}));
