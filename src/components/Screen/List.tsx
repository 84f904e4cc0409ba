import { useCallback, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { useContentStyle } from './insets';

interface Props<Item> {
  items: Item[];
  renderItem(item: Item, index: number): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  /** How many rows fill the first screen. */
  firstRows?: number;
  ref?: Ref<FlatList<Item>>;
}

/** A list that draws its first screen first and keeps few rows mounted. */
export function List<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  empty,
  firstRows = 6,
  ref,
}: Props<Item>): ReactElement {
  // Rows carry their own spacing, since a virtualised list does not account for `gap`.
  const renderRow = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <View style={styles.spaced}>{renderItem(item, index)}</View>,
    [renderItem],
  );
  return (
    <FlatList
      ref={ref}
      testID="list"
      tabIndex={0}
      data={items}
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
