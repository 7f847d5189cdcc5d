import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Collapsible from 'react-native-collapsible';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './Row';
import { Stack } from './Stack';
import { Tick, TICK_WIDTH, tickRowStyles, type TickProps } from './TickRow';
import { Touchable } from './Touchable';

const ANIMATION_DURATION_MS = 220;

interface CollapsibleStepProps extends RowContentProps {
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  /** Adds a checkbox before the title. */
  tick?: Omit<TickProps, 'title'>;
  /** The content that expands. */
  children: ReactNode;
}

/** A row of a RowGroup that expands in place. */
export function CollapsibleStep({
  isExpanded,
  onExpandedChange,
  tick,
  children,
  ...content
}: CollapsibleStepProps) {
  const isMotionReduced = useReducedMotion();
  // Collapsible measures its content only when `collapsed` changes, so it must mount collapsed.
  const isCollapsed = useDeferredValue(!isExpanded, true);
  return (
    <View>
      <View style={tickRowStyles.row}>
        {tick && <Tick title={content.title} {...tick} />}
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          style={[rowStyles.row, styles.heading, tick && tickRowStyles.afterTick]}
        >
          <RowContent {...content} />
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
        </Touchable>
      </View>
      <Collapsible collapsed={isCollapsed} duration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}>
        <Stack aria-hidden={!isExpanded} style={[styles.body, tick && styles.bodyAfterTick]}>
          {children}
        </Stack>
      </Collapsible>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  body: { paddingHorizontal: spacing.md + 2, paddingBottom: spacing.md + 2 },
  bodyAfterTick: { paddingLeft: TICK_WIDTH },
});
