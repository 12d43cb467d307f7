import { showNumber, showQuantity, showRate } from '@quotation/domain/money';
import type { Product } from '@quotation/domain/records/product';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { LabelledFact } from '@/components/ui/Facts';
import { Hairline, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { useShop } from '@/hooks/useShop';
import { CATEGORY_NAMES } from './categories';

export function ProductFacts({ product }: { product: Product }): ReactElement {
  const shop = useShop();
  const { coverageSqftPerBox, piecesPerBox } = product;
  const taxPct = product.taxPct ?? shop.taxPct;
  const noCoverage = product.category === 'tile' ? 'Not set' : null;
  return (
    <Card gap={space.sm}>
      <VStack gap={2}>
        <Txt variant="title" role="heading" aria-level={2} selectable>
          {product.name}
        </Txt>
        <Txt variant="display" color={palette.accent}>
          {showRate(product.price, product.unit, shop.currency)}
        </Txt>
        {taxPct > 0 && (
          <Txt variant="meta">{`${product.priceIncludesTax ? 'Includes' : 'Plus'} ${showNumber(taxPct)}% ${shop.taxLabel}`}</Txt>
        )}
      </VStack>
      <Hairline />
      <LabelledFact label="SKU" value={product.sku} />
      <LabelledFact label="Category" value={CATEGORY_NAMES[product.category].one} />
      <LabelledFact label="Brand" value={product.brand} />
      <LabelledFact label="Size" value={product.size} />
      <LabelledFact label="Finish" value={product.finish} />
      <LabelledFact label="Coverage per box" value={coverageSqftPerBox ? showQuantity(coverageSqftPerBox, 'sqft') : noCoverage} />
      <LabelledFact label="Pieces per box" value={piecesPerBox ? showNumber(piecesPerBox) : null} />
    </Card>
  );
}
