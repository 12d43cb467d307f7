import { conflict } from '@quotation/domain/errors';
import { newShop, patchedShop, type Shop } from '@quotation/domain/records/shop';
import type { ShopInput, ShopPatch } from '@quotation/domain/schemas/shop';
import { randomUUID } from 'node:crypto';
import { changeAccount, lockAccount } from '../db/accounts';
import { findRecord, hasAnyRecord, insertRow } from '../db/records';
import type { ShopRow } from '../db/tables';
import type { Backend } from './backend';
import { addMember } from './members';
import { idTaken, notSignedIn, present } from './refusals';
import type { Caller } from './sessions';
import { saved, ShopWrite, type Saved } from './shopWrite';

/** The caller becomes its owner. Repeated, it gives the stored shop. */
export function openShop(backend: Backend, { accountId }: Caller, input: ShopInput): Promise<Shop> {
  return backend.db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, accountId);
    if (!account) throw notSignedIn();
    if (account.shop_id === input.id) return present(await findRecord(tx, 'shops', input.id, input.id));
    if (account.shop_id) throw conflict('has_shop', 'This account already belongs to a shop');

    const now = backend.now();
    const shop = newShop(input, new Date(now).toISOString());
    const row: ShopRow = {
      id: shop.id,
      shop_id: shop.id,
      created_at: Date.parse(shop.createdAt),
      updated_at: now,
      clock: now,
      epoch: randomUUID(),
      time_zone: shop.timeZone,
      tallies: '{}',
      doc: JSON.stringify(shop),
    };
    if (!(await insertRow(tx, 'shops', row))) throw idTaken();
    const write = new ShopWrite(tx, account.uid, now, row);
    await addMember(write, { id: account.uid, email: account.email, role: 'owner', status: 'active' }, account.id);
    await changeAccount(tx, account.id, { shop_id: shop.id, role: 'owner' });
    await write.finish();
    return shop;
  });
}

export async function editShop(write: ShopWrite, stored: Shop, patch: ShopPatch): Promise<Saved<Shop>> {
  const shop = patchedShop(stored, patch);
  if (shop.currency !== stored.currency && (await hasAnyRecord(write.tx, 'products', shop.id))) {
    throw conflict('currency_fixed', 'The currency cannot change once the shop has a product', 'currency');
  }
  return saved(write.changeShop(shop));
}
