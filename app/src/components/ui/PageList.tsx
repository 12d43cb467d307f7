import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useEffect, useLayoutEffect, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { pageColumn } from './Page';

interface PageListProps<T> {
  items: readonly T[];
  /** Rows are recycled, so they must keep no state of their own. */
  render: (item: T) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  gap?: number;
  /** The list goes back to its top whenever this changes, as it should for a new search. */
  topFor?: string;
  onEndReached?: () => void;
}

const NO_ANCHORING = { disabled: true };

const RowCount = createContext<RefObject<number>>({ current: 0 });

// Layout events come late. FlashList throws on one for a row that a search has meanwhile removed.
function Cell({ index, onLayout, ...view }: ViewProps & { index: number }): ReactElement {
  const count = use(RowCount);
  return <View {...view} onLayout={(event) => index < count.current && onLayout?.(event)} />;
}

/** A long list, with room at its end for a Fab. */
export function PageList<T extends { id: string }>({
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
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topFor]);
  const count = useRef(0);
  useLayoutEffect(() => void (count.current = items.length), [items]);
  return (
    <RowCount value={count}>
      <FlashList
        CellRendererComponent={Cell}
        ref={list}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={[pageColumn, { paddingBottom: gap }]}>{render(item)}</View>}
        ListHeaderComponent={<View style={[pageColumn, styles.header]}>{header}</View>}
        ListFooterComponent={<View style={[pageColumn, { paddingBottom }]}>{footer}</View>}
        ListEmptyComponent={empty}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHORING}
      />
    </RowCount>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.md } });
