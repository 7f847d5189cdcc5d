import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/themes';
import { spacing } from '../theme/tokens';
import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: { label: string; onPress: () => void; variant?: ButtonVariant; isLoading?: boolean };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <Stack gap="lg" align="center" style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <Stack gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
});
