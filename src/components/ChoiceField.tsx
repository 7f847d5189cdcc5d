import { useState } from 'react';
import type { FieldProps } from './Field';
import type { SingleChoiceProps } from './option';
import { PressableField } from './PressableField';
import { RadioList } from './RadioList';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value extends string> extends SingleChoiceProps<Value> {
  isOpen: boolean;
  onClose: () => void;
}

/** A sheet of radio options that closes when one is chosen. */
export function ChoiceSheet<Value extends string>({
  isOpen,
  onClose,
  onChange,
  ...choice
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet title={choice.label} isOpen={isOpen} onClose={onClose}>
      <RadioList
        {...choice}
        isLabelHidden
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}

export interface ChoiceFieldProps<Value extends string>
  extends SingleChoiceProps<Value>, FieldProps {
  placeholder?: string;
}

/** A field that shows the chosen option and opens the others in a sheet. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableField
        {...field}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        label={field.label}
        options={options}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
