import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import type { DatePicker, DatePickerProps } from '../datePicker';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function IosPicker({ colorScheme, onChange, ...props }: DatePickerProps) {
  return (
    <DateTimePicker
      {...props}
      display={IOS_DISPLAYS[props.mode]}
      locale="en-GB"
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

function AndroidPicker({ colorScheme: _colorScheme, onChange, ...props }: DatePickerProps) {
  return <DateTimePicker {...props} onValueChange={(_event, value) => onChange(value)} />;
}

export const expoDatePicker: DatePicker =
  Platform.OS === 'ios'
    ? { isInline: true, Picker: IosPicker }
    : { isInline: false, Picker: AndroidPicker };
