import { useRef, useState, type ReactElement } from 'react';
import { FlatList, Platform, StyleSheet, useWindowDimensions, View, type TextInputKeyPressEvent } from 'react-native';
import { LARGEST_TEXT, space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { EditorInput } from './EditorInput';

interface SearchedListProps<T> {
  /** The search field's name in the editor, and its label. */
  name: string;
  label: string;
  query: string;
  onQuery: (query: string) => void;
  autoFocus?: boolean;
  onFocus?: () => void;
  items: readonly T[];
  /** With every row this high, a search costs the same on any size of list. */
  rowHeight: number;
  render: (item: T, option: { marked: boolean; onPress: () => void }) => ReactElement;
  onChoose: (item: T) => void;
  empty?: ReactElement;
}

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** A search field over its results. The arrow keys move through them, and Enter chooses one. */
export function SearchedList<T>(props: SearchedListProps<T>): ReactElement {
  const { items, rowHeight, query, onQuery, render, onChoose, empty, ...field } = props;
  const wide = useIsWide();
  const height = rowHeight * Math.min(Math.max(useWindowDimensions().fontScale, 1), LARGEST_TEXT);
  const list = useRef<FlatList<T>>(null);
  const [cursor, setCursor] = useState<number | null>(null);
  const [focused, setFocused] = useState(false);
  const at = cursor ?? (query.trim() === '' ? -1 : 0);

  const search = (text: string): void => {
    onQuery(text);
    setCursor(null);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const step = (event: TextInputKeyPressEvent): void => {
    const by = STEPS[event.nativeEvent.key];
    if (!by || items.length === 0) return;
    event.preventDefault();
    const index = (Math.max(at + by, -1) + items.length) % items.length;
    setCursor(index);
    list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  };
  const marked = focused && (wide || cursor !== null) ? at : -1;
  return (
    <View style={styles.whole}>
      <View style={styles.search}>
        <EditorInput
          {...field}
          kind="search"
          value={query}
          onChangeText={search}
          onKeyPress={step}
          onFocus={() => {
            setFocused(true);
            field.onFocus?.();
          }}
          onBlur={() => setFocused(false)}
          onSubmitEditing={() => items[at] && onChoose(items[at])}
        />
      </View>
      <View style={styles.whole}>
        <FlatList
          ref={list}
          data={items}
          extraData={marked}
          // Keyed by place, a new search refills the rows rather than making them anew.
          keyExtractor={(_item, index) => String(index)}
          renderItem={({ item, index }) => (
            <View style={{ height }}>{render(item, { marked: index === marked, onPress: () => onChoose(item) })}</View>
          )}
          getItemLayout={(_items, index) => ({ index, length: height, offset: index * height })}
          initialNumToRender={10}
          windowSize={3}
          tabIndex={-1}
          ListEmptyComponent={empty}
          keyboardShouldPersistTaps="always"
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, overflow: 'hidden' },
  search: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
