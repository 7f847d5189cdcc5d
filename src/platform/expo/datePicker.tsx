import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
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

/** Opens the dialog once. The library's component resets the selection on every re-render. */
function AndroidPicker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate } = props;
  const notifyChange = useEffectEvent(props.onChange);
  const notifyDismissal = useEffectEvent(props.onDismiss);
  const getDates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode,
      is24Hour: true,
      onValueChange: (_event, chosenValue) => notifyChange(chosenValue),
      onDismiss: () => notifyDismissal(),
      onError: () => notifyDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const expoDatePicker: DatePicker =
  Platform.OS === 'ios'
    ? { isInline: true, Picker: IosPicker }
    : { isInline: false, Picker: AndroidPicker };
