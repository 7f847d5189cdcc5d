import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  formatLongDate,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '../format/calendarDate';
import type { DatePickerProps } from '../platform/datePicker';
import { useServices } from '../platform/ServicesContext';
import { useTheme } from '../theme/ThemeProvider';
import { Button } from './Button';
import { Card } from './Card';
import type { FieldProps } from './Field';
import { useFieldProps, type FormBinding } from './FormFields';
import { PressableField } from './PressableField';

const TIME_PATTERN = 'HH:mm';

type PickerFieldProps = FieldProps &
  Pick<DatePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'> & {
    valueText: string | undefined;
  };

function PickerField({
  label,
  hint,
  error,
  fieldRef,
  valueText,
  onChange,
  ...picker
}: PickerFieldProps) {
  const { t } = useTranslation('common');
  const { Picker, isInline } = useServices().datePicker;
  const { scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(value: Date): void {
    setIsOpen(false);
    onChange(value);
  }

  const pickerElement = (
    <Picker
      {...picker}
      colorScheme={scheme}
      onChange={isInline ? onChange : confirmValue}
      onDismiss={() => setIsOpen(false)}
    />
  );

  return (
    <>
      <PressableField
        label={label}
        hint={hint}
        error={error}
        fieldRef={fieldRef}
        valueText={valueText}
        icon={picker.mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && !isInline && pickerElement}
      {isOpen && isInline && (
        <Card>
          {pickerElement}
          <Button label={t('done')} variant="tinted" onPress={() => confirmValue(picker.value)} />
        </Card>
      )}
    </>
  );
}

interface DateFieldProps extends FieldProps {
  /** An empty string or null while no date is chosen. */
  value: CalendarDate | null | undefined;
  onChange: (value: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({ value, onChange, minimumDate, maximumDate, ...field }: DateFieldProps) {
  const { clock } = useServices();
  return (
    <PickerField
      {...field}
      mode="date"
      value={toLocalDate(value || toCalendarDate(clock.getNow()))}
      valueText={value ? formatLongDate(value) : undefined}
      minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
      onChange={(date) => onChange(toCalendarDate(date))}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange' | 'error'>) {
  return <DateField {...props} {...useFieldProps({ control, name })} />;
}

/** A field whose value is a 24-hour time, as `HH:mm`. */
export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...field
}: FormBinding<Values, Output> & Omit<FieldProps, 'error'>) {
  const { clock } = useServices();
  const { value, onChange, error, fieldRef } = useFieldProps({ control, name });
  const today = toLocalDate(toCalendarDate(clock.getNow()));
  return (
    <PickerField
      {...field}
      mode="time"
      fieldRef={fieldRef}
      error={error}
      value={parse(value || '12:00', TIME_PATTERN, today)}
      valueText={value || undefined}
      onChange={(time) => onChange(format(time, TIME_PATTERN))}
    />
  );
}
