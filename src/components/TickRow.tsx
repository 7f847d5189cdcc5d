import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Arrow, type ArrowKind } from './Arrow';
import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './Row';
import { Touchable } from './Touchable';

export const TICK_WIDTH = 54;

export interface TickProps {
  title: string;
  isDone: boolean;
  onToggle: (isDone: boolean) => void;
}

/** The round checkbox of a step. Its accessible name is "Done: `title`". */
export function Tick({ title, isDone, onToggle }: TickProps) {
  const { t } = useTranslation('common');
  return (
    <Touchable
      role="checkbox"
      aria-label={t('tickLabel', { title })}
      aria-checked={isDone}
      onPress={() => onToggle(!isDone)}
      style={styles.tick}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isDone ? 'success' : 'textSecondary'}
      />
    </Touchable>
  );
}

interface TickRowProps extends TickProps, Pick<RowContentProps, 'subtitle' | 'trailing'> {
  /** Opens the step's detail. Without it the row has no arrow. */
  onPress?: () => void;
  arrow?: Exclude<ArrowKind, 'none'>;
}

/** A step with separate targets for ticking it and for opening it. */
export function TickRow({
  isDone,
  onToggle,
  onPress,
  arrow = 'chevron',
  ...content
}: TickRowProps) {
  return (
    <View style={tickRowStyles.row}>
      <Tick title={content.title} isDone={isDone} onToggle={onToggle} />
      {onPress ? (
        <Touchable
          role={arrow === 'external' ? 'link' : 'button'}
          onPress={() => onPress()}
          style={[rowStyles.row, tickRowStyles.afterTick]}
        >
          <RowContent {...content} />
          <Arrow kind={arrow} />
        </Touchable>
      ) : (
        <View style={[rowStyles.row, tickRowStyles.afterTick]}>
          <RowContent {...content} />
        </View>
      )}
    </View>
  );
}

export const tickRowStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  afterTick: { flex: 1, paddingLeft: 0 },
});

const styles = StyleSheet.create({
  tick: { width: TICK_WIDTH, paddingLeft: spacing.md + 2, justifyContent: 'center' },
});
