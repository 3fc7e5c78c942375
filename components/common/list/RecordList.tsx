import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN, SPACING} from '../../../styles/metrics';
import {useRefreshControl} from '../../sync/use-refresh-control';
import {GroupHeading} from '../Headings';
import {CardSegment} from './CardSegment';

// About three rows beyond the screen, so that each letter of a search renders few.
const DRAW_DISTANCE = 200;

interface RecordListProps<Item> {
  /** Items of one group must be adjacent. */
  items: readonly Item[];
  getItemId: (item: Item) => string;
  /** Returns a memoized row component, so that a change to one record renders one row. */
  renderRow: (item: Item) => ReactElement;
  /** Each group is one card. Called only for visible rows. */
  getGroupKey?: (item: Item) => string;
  /** Returns the heading of the group that `item` starts, or null for none. */
  getGroupTitle?: (item: Item) => string | null;
  /** Search and filters, above the rows. */
  header?: ReactNode;
  /** Totals, below the rows. Hidden while the list is empty. */
  footer?: ReactNode;
  emptyState: ReactElement;
}

/** A virtualized list of records in cards. Pulling it down syncs. */
export function RecordList<Item>({
  items,
  getItemId,
  renderRow,
  getGroupKey,
  getGroupTitle,
  header,
  footer,
  emptyState,
}: RecordListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl();

  function isSameGroup(item: Item, neighbor: Item | undefined): boolean {
    return (
      neighbor !== undefined && getGroupKey?.(item) === getGroupKey?.(neighbor)
    );
  }

  function renderItem({item, index}: ListRenderItemInfo<Item>): ReactElement {
    const isFirst = !isSameGroup(item, items[index - 1]);
    const groupTitle = isFirst ? getGroupTitle?.(item) : null;
    return (
      <View style={[styles.column, isFirst && styles.block]}>
        {groupTitle ? <GroupHeading>{groupTitle}</GroupHeading> : null}
        <CardSegment
          isFirst={isFirst}
          isLast={!isSameGroup(item, items[index + 1])}>
          {renderRow(item)}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      renderItem={renderItem}
      refreshControl={refreshControl}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a new first row appears above the visible area.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        header ? (
          <View style={[styles.column, styles.block]}>{header}</View>
        ) : null
      }
      ListFooterComponent={
        items.length > 0 ? (
          <View style={[styles.column, styles.block]}>{footer}</View>
        ) : null
      }
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: SPACING.xl},
  column: {...CONTENT_COLUMN, paddingHorizontal: SPACING.lg},
  block: {gap: SPACING.md, paddingTop: SPACING.md},
});
