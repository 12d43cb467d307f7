import { showSpecs } from '@quotation/domain/lineText';
import { showRate } from '@quotation/domain/money';
import type { Product } from '@quotation/domain/records/product';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UploadRetry } from '@/components/photos/PhotoTile';
import { WriteMark } from '@/components/sync/WriteMark';
import { Photo } from '@/components/ui/Photo';
import { VStack } from '@/components/ui/Stacks';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { palette, radii, shadows, space } from '@/constants/theme';
import { useShop } from '@/hooks/useShop';

const THUMB = 64;

interface CatalogueRowProps extends Pick<TappableProps, 'onPress' | 'role' | 'aria-checked'> {
  product: Product;
  /** An icon at the row's end. */
  children?: ReactNode;
}

export function CatalogueRow({ product, children, ...tappable }: CatalogueRowProps): ReactElement {
  const { currency } = useShop();
  const [cover] = product.photoPaths;
  return (
    <View style={styles.frame}>
      <Tappable {...tappable} style={[styles.row, tappable['aria-checked'] && styles.checked]}>
        <Photo path={cover} size={THUMB} />
        <VStack grow gap={2}>
          <Txt numberOfLines={2}>{product.name}</Txt>
          <Txt variant="meta" numberOfLines={1}>
            {showSpecs(product)}
          </Txt>
          <Txt variant="amount" color={palette.accent}>
            {showRate(product.price, product.unit, currency)}
          </Txt>
          <WriteMark compact resource="products" id={product.id} />
        </VStack>
        {children}
      </Tappable>
      {/* Beside the row's button, since one button may not hold another. */}
      {cover && (
        <View style={styles.overThumb}>
          <UploadRetry path={cover} name={`the photo of ${product.name}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: radii.card,
    backgroundColor: palette.card,
    boxShadow: shadows.card,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  overThumb: { position: 'absolute', left: space.sm + 1, width: THUMB, height: THUMB, pointerEvents: 'box-none' },
});
