import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/platform/datePicker';

function AndroidDateDialog({ value, minimumDate, onChange, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      onValueChange(_event, date) {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosCalendar(props: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      accessibilityLabel={props.label}
      value={props.value}
      minimumDate={props.minimumDate}
      locale={props.language}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosCalendar;
