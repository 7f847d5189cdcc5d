import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { sizes, spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import type { SingleChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between views. Each segment has the role `tab`. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, !isLargeText && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="label" align="center" color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    padding: 2,
    borderRadius: sizes.touchTarget / 2 + 3,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
    justifyContent: 'center',
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
