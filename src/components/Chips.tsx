import { createStyleHook } from '../theme/createStyleHook';
import { sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import type { SingleChoiceProps } from './option';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Use `checkbox` where several chips can be selected. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {isSelected && <Icon name="checkmark" size={16} color="primary" />}
      <Text variant="label" color={isSelected ? 'primary' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A wrapping row of chips, of which one is selected. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return (
    <Stack role="radiogroup" aria-label={label} direction="row" gap="sm" wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
