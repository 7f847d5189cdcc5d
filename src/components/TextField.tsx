import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { useTheme } from '../theme/ThemeProvider';
import { spacing, typography } from '../theme/tokens';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends Omit<FieldProps, 'fieldRef'>, TextInputProps {
  ref?: Ref<TextInput>;
  /** Fixed text before the value, such as "£". */
  prefix?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFocused={isFocused}>
      <View
        style={[boxStyles.box, isFocused && boxStyles.focused, Boolean(error) && boxStyles.invalid]}
      >
        {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The surrounding box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
}));
