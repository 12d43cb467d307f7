import { LIMITS } from '@quotation/domain/limits';
import type { Product } from '@quotation/domain/records/product';
import { tidyRoomName } from '@quotation/domain/roomNames';
import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useEditor } from '@/hooks/editor/useEditor';
import { useProductSearch } from '@/hooks/useProductSearch';
import { useShop } from '@/hooks/useShop';
import { OptionRow, ProductOption } from './ProductOption';
import { SearchedList } from './SearchedList';

const ROW_HEIGHT = 78;

/** Something else that the searched words can become. */
interface Shortcut {
  icon: IconName;
  title: string;
  act: () => void;
}

/** Adds lines from the catalogue. What was typed can also name a custom line or, at a desk, the next room. */
export function ProductFinder({ name, onFocus }: { name: 'catalogue' | 'picker'; onFocus?: () => void }): ReactElement {
  const editor = useEditor();
  const { wastagePct } = useShop();
  const [query, setQuery] = useState('');
  const products = useProductSearch(query);
  const words = tidyRoomName(query);

  const items = useMemo((): readonly (Product | Shortcut)[] => {
    if (words === '' || words.length > LIMITS.name) return products;
    const addCustom = (): void => editor.addCustom(words);
    const enterRoom = (): void => void editor.apply({ type: 'enterRoom', room: words });
    return [
      ...products,
      { icon: 'construct-outline', title: `Add “${words}” as a custom line`, act: addCustom },
      ...(name === 'catalogue' ? [{ icon: 'home-outline', title: `Start the room “${words}”`, act: enterRoom } as const] : []),
    ];
  }, [editor, name, products, words]);

  const choose = (item: Product | Shortcut): void => {
    if (!('act' in item)) return void editor.pick(item, wastagePct, true);
    item.act();
    setQuery('');
  };
  return (
    <SearchedList
      name={name}
      label="Search products"
      autoFocus={name === 'picker' && editor.state.openLineId === null}
      onFocus={onFocus}
      query={query}
      onQuery={setQuery}
      rowHeight={ROW_HEIGHT}
      items={items}
      onChoose={choose}
      render={(item, option) =>
        'act' in item ? (
          <OptionRow {...option}>
            <IconTile name={item.icon} />
            <Txt grow numberOfLines={2}>
              {item.title}
            </Txt>
          </OptionRow>
        ) : (
          <ProductOption product={item} {...option} />
        )
      }
      empty={
        <EmptyState
          icon="grid-outline"
          title="No products to show"
          hint="Add them in Catalogue, or type a name above for a custom line."
        />
      }
    />
  );
}

export function SwapFinder({ id }: { id: string }): ReactElement {
  const editor = useEditor();
  const [query, setQuery] = useState('');
  const swap = (product: Product): void => {
    editor.closeSheet();
    editor.applyWithUndo({ type: 'swapProduct', id, product }, [id], 'Product swapped');
  };
  return (
    <SearchedList
      name="swap"
      label="Search products"
      autoFocus
      query={query}
      onQuery={setQuery}
      rowHeight={ROW_HEIGHT}
      items={useProductSearch(query)}
      onChoose={swap}
      render={(product, option) => <ProductOption product={product} {...option} />}
      empty={<EmptyState icon="search-outline" title="No product matches" hint="Try fewer words, or the SKU." />}
    />
  );
}
