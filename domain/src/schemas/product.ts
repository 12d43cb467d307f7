import { z } from 'zod';
import { LIMITS } from '../limits';
import { CATEGORIES } from '../records/product';
import { UNITS } from '../units';
import { clearableText, flag, list, number, oneOf, photoPath, recordStart, requiredText } from './fields';

const required = { name: requiredText('Name'), price: number('Price', 'price') };

export const productPatchSchema = z
  .object({
    ...required,
    sku: clearableText('SKU'),
    category: oneOf('Category', CATEGORIES),
    brand: clearableText('Brand'),
    size: clearableText('Size'),
    finish: clearableText('Finish'),
    unit: oneOf('Unit', UNITS),
    coverageSqftPerBox: number('Coverage', 'quantity').nullable(),
    piecesPerBox: number('Pieces per box', 'count').nullable(),
    taxPct: number('Tax', 'percent').nullable(),
    priceIncludesTax: flag('priceIncludesTax'),
    photoPaths: list(photoPath, LIMITS.photosPerProduct, `A product can have at most ${LIMITS.photosPerProduct} photos`),
    archived: flag('archived'),
  })
  .partial();

export const productInputSchema = productPatchSchema.extend({ ...recordStart, ...required });

export type ProductInput = z.output<typeof productInputSchema>;
export type ProductPatch = z.output<typeof productPatchSchema>;
