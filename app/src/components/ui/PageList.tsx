import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { sizes, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { pageColumn } from './Page';

interface PageListProps<T> {
  items: readonly T[];
  /** Rows are reused for other items, so they must keep no state of their own. */
  render: (item: T) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  gap?: number;
  /** The list goes back to its top whenever this changes, as it should for a new search. */
  topFor?: string;
  onEndReached?: () => void;
}

/** A long list, with room at its end for a Fab. */
export function PageList<T>({
  items,
  render,
  header,
  footer,
  empty,
  gap = space.sm,
  topFor,
  onEndReached,
}: PageListProps<T>): ReactElement {
  const paddingBottom = useBottomInset() + sizes.fab + space.xl;
  const list = useRef<FlatList<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topFor]);
  return (
    <FlatList
      ref={list}
      data={items}
      // Keyed by place, a new search refills the rows rather than making them anew.
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item }) => <View style={[pageColumn, { paddingBottom: gap }]}>{render(item)}</View>}
      ListHeaderComponent={<View style={[pageColumn, styles.header]}>{header}</View>}
      ListFooterComponent={<View style={[pageColumn, { paddingBottom }]}>{footer}</View>}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={10}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.md } });
