import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { radius } from '../theme/tokens';
import { useCardStyles } from './Card';

/** A card of rows, with a divider between each pair of direct children. */
export function RowGroup({ children, style, ...props }: ViewProps) {
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={[cardStyles.surface, style]} {...props}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface RowGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Gives one row of a virtualised list the look of its position in a RowGroup. */
export function RowGroupCell({ isFirst, isLast, children }: RowGroupCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  divider: { borderTopWidth: 1, borderColor: colors.border },
  cell: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  firstCell: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
