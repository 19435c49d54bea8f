import type { ComponentType } from 'react';

export interface DatePickerProps {
  label: string;
  value: Date;
  minimumDate: Date;
  language: string;
  colorScheme: 'dark' | 'light';
  accentColor: string;
  onChange: (date: Date) => void;
  /** Called by a picker that is a dialog, when it closes. An inline picker never calls it. */
  onClose: () => void;
}

/** The platform's calendar. It is visible while mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
