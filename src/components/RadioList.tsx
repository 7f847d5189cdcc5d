import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { SingleChoiceProps } from './option';
import { RowContent, rowStyles } from './Row';
import { RowGroup } from './RowGroup';
import { Touchable } from './Touchable';

export interface RadioListProps<Value extends string> extends SingleChoiceProps<Value>, FieldProps {
  /** Keeps `label` for screen readers only, where a heading already asks the question. */
  isLabelHidden?: boolean;
}

export function RadioList<Value extends string>({
  label,
  hint,
  error,
  fieldRef,
  isLabelHidden,
  options,
  value,
  onChange,
}: RadioListProps<Value>) {
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error} fieldRef={fieldRef}>
      <RowGroup role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={rowStyles.row}
            >
              <RowContent title={option.label} subtitle={option.description} icon={option.icon} />
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={26}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
            </Touchable>
          );
        })}
      </RowGroup>
    </Field>
  );
}
