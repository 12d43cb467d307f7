import type { Category, Product } from '@quotation/domain/records/product';
import type { ProductInput } from '@quotation/domain/schemas/product';
import { typedText } from '@quotation/domain/typedNumber';
import type { Unit } from '@quotation/domain/units';
import { useState } from 'react';
import { newId } from '@/services/newId';
import { changedOnly } from './changedOnly';
import { useForm, type Form, type NumberReader } from './useForm';
import { useShopStore } from './useShopStore';

type Typed = 'name' | 'sku' | 'brand' | 'size' | 'finish' | 'price' | 'coverageSqftPerBox' | 'piecesPerBox' | 'taxPct';
type TypedProduct = Record<Typed, string> & Pick<Product, 'category' | 'unit' | 'priceIncludesTax' | 'photoPaths'>;

export interface ProductForm extends Form<TypedProduct> {
  setCategory: (category: Category) => void;
  /** `then` runs within the save, so it may leave the screen. */
  save: (then: (saved: Product) => void, also?: Pick<ProductInput, 'archived'>) => void;
}

const USUAL_UNIT: Record<Category, Unit> = { tile: 'box', hardware: 'piece', other: 'piece' };

function opening(product?: Product): TypedProduct {
  return {
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    category: product?.category ?? 'tile',
    brand: product?.brand ?? '',
    size: product?.size ?? '',
    finish: product?.finish ?? '',
    unit: product?.unit ?? USUAL_UNIT.tile,
    price: typedText(product?.price),
    coverageSqftPerBox: typedText(product?.coverageSqftPerBox),
    piecesPerBox: typedText(product?.piecesPerBox),
    taxPct: typedText(product?.taxPct),
    priceIncludesTax: product?.priceIncludesTax ?? false,
    photoPaths: product?.photoPaths ?? [],
  };
}

function read(values: TypedProduct, number: NumberReader<TypedProduct>): Omit<ProductInput, 'id'> {
  const tile = values.category === 'tile';
  return {
    ...values,
    // A blank price is left for the schema to refuse, along with whatever else is wrong.
    price: number('price', 'price', 'Price') as number,
    coverageSqftPerBox: tile ? number('coverageSqftPerBox', 'quantity', 'Coverage') : null,
    piecesPerBox: tile ? number('piecesPerBox', 'count', 'Pieces per box') : null,
    taxPct: number('taxPct', 'percent', 'Tax'),
  };
}

/** Without a product, saving adds one. */
export function useProductForm(product?: Product): ProductForm {
  const store = useShopStore();
  const [id] = useState(newId);
  const form = useForm(opening(product));
  return {
    ...form,
    setCategory(category) {
      // A saved product's unit gives its price its meaning, so only a new one follows the category.
      if (!product && form.values.unit === USUAL_UNIT[form.values.category]) form.set('unit', USUAL_UNIT[category]);
      form.set('category', category);
    },
    save: (then, also) =>
      void form.submit(async (values, number) => {
        const fields = read(values, number);
        const writing = product
          ? store.update('products', product.id, { ...changedOnly(form, fields), ...also })
          : store.create('products', { ...fields, id });
        then(await writing);
      }),
  };
}
