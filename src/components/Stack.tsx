import type { Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  direction?: 'column' | 'row';
  gap?: keyof typeof spacing | 'none';
  /** Cross-axis alignment. A row centres its children by default. */
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

/** Lays out its children with even spacing. */
export function Stack({
  direction = 'column',
  gap = 'md',
  align = direction === 'row' ? 'center' : 'stretch',
  justify,
  wrap,
  fill,
  style,
  ...props
}: StackProps) {
  const layout: ViewStyle = {
    flexDirection: direction,
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}
