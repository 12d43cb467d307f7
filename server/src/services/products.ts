import { conflict } from '@quotation/domain/errors';
import { newProduct, patchedProduct, skuKey, type Product } from '@quotation/domain/records/product';
import type { ProductInput, ProductPatch } from '@quotation/domain/schemas/product';
import { productWithSku } from '../db/records';
import type { Saved, ShopWrite } from './shopWrite';

async function freeSkuKey(write: ShopWrite, product: Product): Promise<string> {
  const key = skuKey(product.sku);
  const holder = await productWithSku(write.tx, write.shop.id, key);
  if (holder && holder.id !== product.id) {
    throw conflict(
      'sku_taken',
      `SKU ${holder.sku} is already used by ${holder.name}${holder.archived ? ' (archived)' : ''}`,
      'sku',
    );
  }
  return key;
}

export async function addProduct(write: ShopWrite, input: ProductInput): Promise<Saved<Product>> {
  const product = newProduct(input, write);
  return write.insert('products', product, { sku_key: await freeSkuKey(write, product) });
}

export async function editProduct(write: ShopWrite, stored: Product, patch: ProductPatch): Promise<Saved<Product>> {
  const product = patchedProduct(stored, patch);
  return write.update('products', product, { sku_key: await freeSkuKey(write, product) });
}
