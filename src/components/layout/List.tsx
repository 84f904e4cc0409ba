import { useCallback, useDeferredValue, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { useScrollReset } from '../../hooks/useScrollReset';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { useContentStyle } from './insets';

export interface ListSlots {
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  /** What was searched for. When it changes, the list starts again from its top. */
  search?: string;
}

interface Props<Item> extends ListSlots {
  items: Item[];
  renderItem(item: Item, index: number): ReactElement;
  /** How many rows fill the first screen. */
  firstRows: number;
}

/** Rows are keyed by place, so that new items refill them rather than build them again. */
function keyOf(_: unknown, index: number): string {
  return String(index);
}

/** A list that draws its first screen first and keeps few rows mounted. */
export function List<Item>({
  items,
  renderItem,
  firstRows,
  header,
  footer,
  empty,
  search,
}: Props<Item>): ReactElement {
  const scrolling = useScrollReset<FlatList<Item>>(search, list =>
    list.scrollToOffset({ offset: 0, animated: false }),
  );

  // A keystroke redraws the rows in sight. Those below follow a moment later.
  const earlier = useDeferredValue(items);
  const isTyping = useDeferredValue(search) !== search;
  const shown = isTyping
    ? [...items.slice(0, firstRows), ...earlier.slice(firstRows, items.length)]
    : items;

  // Rows carry their own spacing, since a virtualised list does not account for `gap`.
  const renderRow = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <View style={styles.spaced}>{renderItem(item, index)}</View>,
    [renderItem],
  );
  return (
    <FlatList
      {...scrolling}
      testID="list"
      tabIndex={0}
      data={shown}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spaced}
      ListFooterComponent={footer}
      ListFooterComponentStyle={layout.stack}
      ListEmptyComponent={empty}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: space.gap, gap: space.gap },
});
