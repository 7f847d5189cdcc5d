import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DatePicker {
  /** True if `Picker` draws inside the form; false if mounting it opens a system dialog. */
  isInline: boolean;
  Picker: ComponentType<DatePickerProps>;
}
