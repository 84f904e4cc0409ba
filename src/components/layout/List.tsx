import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHeldWhileCovered } from '../../hooks/useHeldWhileCovered';
import { useScrollReset } from '../../hooks/useScrollReset';
import { space } from '../../theme/tokens';
import { useContentStyle } from './insets';

/** About a row beyond each edge: every mounted row is redrawn on a keystroke. */
const DRAW_DISTANCE = 60;
/** Left to itself, the list draws and measures its first screen two rows at a time. */
const SCREENFUL = 12;

export interface ListSlots {
  header?: ReactElement;
  empty?: ReactElement;
  /** What was searched for. When it changes, the list starts again from its top. */
  search?: string;
}

interface Props<Item> extends ListSlots {
  items: Item[];
  renderItem(item: Item, index: number): ReactElement;
  /** The row that it opens at. */
  firstIndex?: number;
}

/** A covered list is left alone, since it measures every row whenever it is drawn. */
export function List<Item extends { id: string }>(props: Props<Item>): ReactElement {
  return <Rows {...useHeldWhileCovered(props)} />;
}

function Rows<Item extends { id: string }>({
  items,
  renderItem,
  firstIndex,
  header,
  empty,
  search,
}: Props<Item>): ReactElement {
  const scrolling = useScrollReset<FlashListRef<Item>>(search, list =>
    list.scrollToOffset({ offset: 0, animated: false }),
  );
  return (
    <FlashList
      {...scrolling}
      testID="list"
      tabIndex={0}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => <View style={styles.spaced}>{renderItem(item, index)}</View>}
      drawDistance={DRAW_DISTANCE}
      overrideProps={{ initialDrawBatchSize: SCREENFUL }}
      initialScrollIndex={firstIndex}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spaced}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    />
  );
}

// Rows carry their own spacing, since a virtualised list does not account for `gap`.
const styles = StyleSheet.create({
  spaced: { paddingBottom: space.gap, gap: space.gap },
});
