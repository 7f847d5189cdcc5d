import { useEffect, useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { radius, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useScrollIntoView } from './useScrollIntoView';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** react-hook-form calls `focus` on the first invalid field, which scrolls it into view. */
  fieldRef?: Ref<{ focus(): void }>;
}

interface FieldFrameProps extends Partial<FieldProps> {
  /** Keeps the field and its error in view, also when the keyboard opens. */
  isFocused?: boolean;
  children: ReactNode;
}

/** The label above a control, and the error or hint below it. */
export function Field({ label, hint, error, fieldRef, isFocused, children }: FieldFrameProps) {
  const { viewRef, scrollIntoView, viewportHeight } = useScrollIntoView();
  useImperativeHandle(fieldRef, () => ({ focus: scrollIntoView }), [scrollIntoView]);
  useEffect(() => {
    if (isFocused) {
      scrollIntoView();
    }
  }, [isFocused, error, viewportHeight, scrollIntoView]);
  useAnnouncement(error);
  return (
    <Stack ref={viewRef} collapsable={false} gap="sm" style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Stack direction="row" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={18} color="danger" />
          <Text role="alert" variant="secondary" color="danger" style={styles.error}>
            {error}
          </Text>
        </Stack>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </Stack>
  );
}

/** The bordered box of a text field or a pressable field. */
export const useFieldBoxStyles = createStyleHook(({ colors }) => ({
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));

const styles = StyleSheet.create({
  field: { paddingBottom: spacing.xs },
  error: { flex: 1 },
});
