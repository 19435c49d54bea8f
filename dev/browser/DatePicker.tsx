import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DatePickerProps } from '@/platform/datePicker';
import { COLOR_SCHEMES } from '@/theme/colorSchemes';

const ISO_DATE_FORMAT = 'yyyy-MM-dd';

export function DatePicker({ label, value, minimumDate, colorScheme, onChange }: DatePickerProps) {
  const colors = COLOR_SCHEMES[colorScheme];
  return (
    <input
      type="date"
      required
      aria-label={label}
      defaultValue={format(value, ISO_DATE_FORMAT)}
      min={format(minimumDate, ISO_DATE_FORMAT)}
      max="2100-12-31"
      onChange={({ target }) => target.validity.valid && onChange(parseISO(target.value))}
      style={{
        colorScheme,
        minHeight: 44,
        padding: '0 16px',
        font: '15px sans-serif',
        color: colors.text,
        background: 'none',
        border: `1px solid ${colors.accent}`,
        borderRadius: 10,
      }}
    />
  );
}
