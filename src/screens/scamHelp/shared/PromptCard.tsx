import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

interface PromptCardProps {
  eyebrow: string;
  title: string;
  message: string;
  /** The buttons that answer the prompt. */
  children: ReactNode;
}

export function PromptCard({ eyebrow, title, message, children }: PromptCardProps) {
  return (
    <Card>
      <Stack gap="xs" aria-live="polite">
        <Text variant="label" color="primary">
          {eyebrow}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Stack>
      <Stack gap="sm">{children}</Stack>
    </Card>
  );
}
