import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { radius } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export function StepNumber({ number }: { number: number }) {
  return (
    <View style={useStyles().number}>
      <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </View>
  );
}

/** Numbered instructions. */
export function StepList({ steps }: { steps: readonly string[] }) {
  const styles = useStyles();
  return (
    <Stack role="list">
      {steps.map((step, index) => (
        <Stack key={step} accessible role="listitem" direction="row" align="flex-start">
          <StepNumber number={index + 1} />
          <Text style={[styles.text, styles.numberedText]}>{step}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

interface BulletListProps {
  items: readonly string[];
  icon?: IconName;
}

/** Unordered points, each after `icon`. */
export function BulletList({ items, icon = 'checkmark' }: BulletListProps) {
  const styles = useStyles();
  return (
    <Stack role="list" gap="sm">
      {items.map((item) => (
        <Stack key={item} accessible role="listitem" direction="row" gap="sm" align="flex-start">
          <Icon name={icon} color="primary" />
          <Text style={styles.text}>{item}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  number: {
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  numberedText: { paddingTop: 2 },
}));
