import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CheckboxProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({
  label,
  hint,
  error,
  fieldRef,
  value,
  onChange,
  disabled,
}: CheckboxProps) {
  const uncheckedColor = error ? 'danger' : 'textSecondary';
  return (
    <Field hint={hint} error={error} fieldRef={fieldRef}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.checkbox}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={28}
          color={value ? 'primary' : uncheckedColor}
        />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
