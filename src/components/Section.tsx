import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextLink, type TextLinkProps } from './TextLink';

interface SectionProps {
  title: string;
  action?: Pick<TextLinkProps, 'label' | 'onPress' | 'arrow'>;
  /** Static text at the end of the heading, such as "2 of 9 done". */
  detail?: string;
  children?: ReactNode;
}

export function Section({ title, action, detail, children }: SectionProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.section}>
      <View style={[styles.heading, isLargeText && styles.largeHeading]}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="label" color="textSecondary">
            {detail}
          </Text>
        ) : null}
        {action && <TextLink {...action} />}
      </View>
      {children ? <Stack>{children}</Stack> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The heading is as high as a touch target, which already separates it from the block above.
  section: { marginTop: -spacing.xs },
  heading: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
  },
  largeHeading: { paddingVertical: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
