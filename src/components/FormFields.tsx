import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Checkbox, type CheckboxProps } from './Checkbox';
import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';
import { RadioList, type RadioListProps } from './RadioList';
import { TextField, type TextFieldProps } from './TextField';

/** Binds a control to one react-hook-form field. The field's error message is shown as it is. */
export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

/** Returns the `value`, `onChange`, `error` and `fieldRef` props of the bound field. */
export function useFieldProps<Values extends FieldValues, Output>({
  control,
  name,
}: FormBinding<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    fieldRef: field.ref,
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & Omit<Unbound<TextFieldProps>, 'ref' | 'onBlur'>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & Unbound<ChoiceFieldProps<string>>) {
  return <ChoiceField {...props} {...useFieldProps({ control, name })} />;
}

export function FormRadioList<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & Unbound<RadioListProps<string>>) {
  return <RadioList {...props} {...useFieldProps({ control, name })} />;
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & Unbound<CheckboxProps>) {
  return <Checkbox {...props} {...useFieldProps({ control, name })} />;
}
