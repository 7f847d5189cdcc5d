import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PressableFieldProps extends FieldProps {
  /** The formatted value, or undefined to show `placeholder`. */
  valueText?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. It is a button named "`label`, `valueText`". */
export function PressableField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...field
}: PressableFieldProps) {
  const { t } = useTranslation('common');
  const boxStyles = useFieldBoxStyles();
  const text = valueText ?? placeholder ?? t('choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}, ${text}`}
        accessibilityHint={field.error ?? field.hint}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[boxStyles.box, Boolean(field.error) && boxStyles.invalid]}
      >
        <Text color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} size={20} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
