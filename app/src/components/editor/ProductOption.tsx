import { showSpecs } from '@quotation/domain/lineText';
import { showRate } from '@quotation/domain/money';
import type { Product } from '@quotation/domain/records/product';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { VStack } from '@/components/ui/Stacks';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { lineOfProduct } from '@/hooks/editor/reducer';
import { useEditorState } from '@/hooks/editor/useEditor';
import { useIsWide } from '@/hooks/useIsWide';
import { useShop } from '@/hooks/useShop';
import { roomTitle } from '@/services/editor/wording';

interface OptionProps {
  /** Enter would choose it. */
  marked?: boolean;
  onPress: () => void;
}

/** A row of a searched list. The arrow keys reach it, so Tab passes over it. */
export function OptionRow({ marked, onPress, children }: OptionProps & { children: ReactNode }): ReactElement {
  return (
    <Tappable tabIndex={-1} onPress={onPress} style={[styles.row, marked && styles.marked]}>
      {children}
    </Tappable>
  );
}

export function ProductOption({ product, ...option }: OptionProps & { product: Product }): ReactElement {
  const { currency } = useShop();
  const wide = useIsWide();
  const here = useEditorState(({ copy }) => !!lineOfProduct(copy, product.id));
  const added = useEditorState(({ copy }) => {
    const rooms = new Set(copy.lines.filter((line) => line.productId === product.id).map((line) => roomTitle(line.room)));
    return rooms.size > 0 && (copy.rooms.length > 0 ? `In ${[...rooms].join(', ')}` : 'Added');
  });
  return (
    <OptionRow {...option}>
      <Photo path={product.photoPaths[0]} size={wide ? 44 : 54} />
      <VStack grow gap={0}>
        <Txt numberOfLines={2}>{product.name}</Txt>
        <Txt variant="meta" numberOfLines={1}>
          {showSpecs(product)}
        </Txt>
        <Txt variant="meta" color={palette.accent} numberOfLines={1}>
          {showRate(product.price, product.unit, currency)}
          {added && ` · ${added}`}
        </Txt>
      </VStack>
      {here && <Icon name="checkmark-circle" size={24} color={palette.accent} />}
      {!here && !wide && <Icon name="add-circle-outline" size={24} />}
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  marked: { backgroundColor: palette.accentTint },
});
