import { addWeeks } from 'date-fns/addWeeks';
import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormatter } from '@/lib/useTimeFormatter';
import { getAdapters } from '@/services/adapters';
import type { ShareExpiry } from '@/shared/api/deviceOperations';
import { SPACE } from '@/theme/metrics';
import { useThemeColors } from '@/theme/styles';

import { CardRow } from '../CardRow';
import { Chip } from '../Chip';
import { ThemedText } from '../ThemedText';
import { useServerTime } from '../useServerTime';

const CLOCK_INTERVAL_MS = 30_000;
const PRESETS = [
  { name: 'never', expiry: { type: 'never' } },
  { name: 'hour', expiry: { type: 'after', durationMs: millisecondsInHour } },
  { name: 'day', expiry: { type: 'after', durationMs: millisecondsInDay } },
  { name: 'week', expiry: { type: 'after', durationMs: millisecondsInWeek } },
] as const;

interface Props {
  value: ShareExpiry;
  onChange: (expiry: ShareExpiry) => void;
}

/** Picks the end of a share. A picked date includes that whole day, in the phone's time zone. */
export function ExpiryField({ value, onChange }: Props) {
  const { t, i18n } = useTranslation();
  const { formatDate, formatDateTime } = useTimeFormatter();
  const colors = useThemeColors();
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { DatePicker } = getAdapters();

  const selectDate = (date: Date) => onChange({ type: 'at', time: endOfDay(date).getTime() });

  function openPicker() {
    if (value.type !== 'at') selectDate(addWeeks(now, 2));
    setIsPickerOpen(true);
  }

  function describeExpiry(): string {
    if (value.type === 'never') return t('sharing.expiry.neverHint');
    const endTime = value.type === 'at' ? value.time : now + value.durationMs;
    return t('sharing.expiry.endHint', { time: formatDateTime(endTime) });
  }

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={t('sharing.expiry.title')} style={styles.chips}>
        {PRESETS.map(({ name, expiry }) => (
          <Chip
            key={name}
            label={t(`sharing.expiry.${name}`)}
            isSelected={isEqual(value, expiry)}
            onPress={() => onChange(expiry)}
          />
        ))}
        <Chip
          label={t('sharing.expiry.date')}
          isSelected={value.type === 'at'}
          onPress={openPicker}
        />
      </View>
      {value.type === 'at' && (
        <CardRow
          icon="calendar-outline"
          title={t('sharing.expiry.lastDay')}
          caption={formatDate(value.time)}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      )}
      {value.type === 'at' && isPickerOpen && (
        <DatePicker
          label={t('sharing.expiry.lastDay')}
          value={new Date(value.time)}
          minimumDate={new Date(now)}
          language={i18n.language}
          colorScheme={colors.name}
          accentColor={colors.accent}
          onChange={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <ThemedText variant="caption">{describeExpiry()}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
