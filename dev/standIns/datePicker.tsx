import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { DatePicker, DatePickerProps } from '../../src/platform/datePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text box in place of the system picker. It accepts any date, so forms must check the range. */
function StandInPicker({ mode, value, colorScheme, onChange }: DatePickerProps) {
  const pattern = PATTERNS[mode];
  const [text, setText] = useState(format(value, pattern));

  function changeText(nextText: string): void {
    setText(nextText);
    const date = parse(nextText, pattern, value);
    if (nextText.length === pattern.length && isValid(date)) {
      onChange(date);
    }
  }

  return (
    <TextInput
      aria-label="Stand-in picker"
      placeholder={pattern}
      value={text}
      onChangeText={changeText}
      style={[styles.input, { color: colorScheme === 'dark' ? 'white' : 'black' }]}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 12, fontSize: 20, textAlign: 'center' } });

export const standInDatePicker: DatePicker = { isInline: true, Picker: StandInPicker };
