import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { RowGroupCell } from './RowGroup';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './ScreenFrame';
import { Stack } from './Stack';
import { useRefreshControl } from './useRefreshControl';

const WINDOW_HEIGHT_IN_SCREENS = 5;

interface ListScreenProps<Item> extends Omit<ScreenFrameProps, 'children'> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Returns a Row. Together the rows look like one RowGroup. */
  renderRow: (item: Item) => ReactElement;
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** Shown in place of the rows when `items` is empty. */
  emptyState?: ReactElement | null;
  onRefresh?: () => Promise<unknown>;
}

/** A screen whose rows are virtualised, for a list of unbounded length. */
export function ListScreen<Item>({
  items,
  getKey,
  renderRow,
  listHeader,
  listFooter,
  emptyState,
  onRefresh,
  ...frameProps
}: ListScreenProps<Item>) {
  const contentPadding = useContentPadding(Boolean(frameProps.footer));
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        data={items}
        windowSize={WINDOW_HEIGHT_IN_SCREENS}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </RowGroupCell>
        )}
        ListHeaderComponent={listHeader ? <Stack style={styles.header}>{listHeader}</Stack> : null}
        ListFooterComponent={listFooter ? <Stack style={styles.footer}>{listFooter}</Stack> : null}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={contentPadding}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
