import type { ChangePage, DeletionRequest } from '@quotation/domain/api';
import { may } from '@quotation/domain/permissions';
import { findAccount } from '../db/accounts';
import { changedDeletions, eraseAccounts, findDeletion, insertDeletion } from '../db/erasure';
import { dropInvitations } from '../db/links';
import { membersWithEmail } from '../db/records';
import type { AccountRow, Db, DeletionRow } from '../db/tables';
import { accountProvedBy, lockProvedAccount, wrongPassword } from './accounts';
import type { Backend } from './backend';
import { changePage, sinceOf, type ChangeQuery } from './reading';
import { idTaken, notSignedIn, present } from './refusals';
import type { Caller, Staff } from './sessions';
import { writeInShop, type ShopWrite } from './shopWrite';

function requestOf({ id, uid, shop_id, requested_at, status }: DeletionRow): DeletionRequest {
  return { id, uid, shopId: shop_id, requestedAt: new Date(requested_at).toISOString(), status };
}

/** Leaves a blank row for their quotations to name, and blanks earlier invitations to the same address too. */
export async function blankMember(write: ShopWrite, uid: string): Promise<void> {
  const { email } = present(await write.find('members', uid));
  for (const member of await membersWithEmail(write.tx, write.shop.id, email)) {
    if (member.id !== uid && member.status !== 'removed') continue;
    await write.update('members', { ...member, email: '', status: 'removed' }, { email: '', account_id: null });
  }
}

async function recordRequest(tx: Db, id: string, proved: AccountRow, now: number, stamp: number): Promise<DeletionRequest> {
  const account = await lockProvedAccount(tx, proved);
  if (account?.uid !== proved.uid || account.shop_id !== proved.shop_id) throw notSignedIn();
  const status = may(account.role, 'deleteShop') ? 'pending' : 'done';
  const row: DeletionRow = {
    id,
    shop_id: account.shop_id,
    uid: account.uid,
    requested_at: now,
    updated_at: stamp,
    status,
    scrubbed: 0,
  };
  if (!(await insertDeletion(tx, row))) throw idTaken();
  return requestOf(row);
}

/** Erases the account at once, and for an owner every account in the shop. The sweep erases the rest. */
export async function requestDeletion(
  backend: Backend,
  caller: Caller,
  { id, password }: { id: string; password: string },
  address: string,
): Promise<DeletionRequest> {
  const email = (await findAccount(backend.db, 'id', caller.accountId))?.email;
  if (!email) throw notSignedIn();
  const account = await accountProvedBy(backend, { email, password }, address);
  if (!account) throw wrongPassword('That password is wrong');

  if (!account.shop_id) {
    return backend.db.transaction().execute(async (tx) => {
      const request = await recordRequest(tx, id, account, backend.now(), backend.now());
      await eraseAccounts(tx, 'id', account.id);
      return request;
    });
  }

  return writeInShop(backend, { shopId: account.shop_id, uid: account.uid }, async (write) => {
    const { tx, shop, endedSessions } = write;
    const request = await recordRequest(tx, id, account, write.nowMs, write.nextStamp());
    if (request.status === 'pending') {
      await dropInvitations(tx, shop.id);
      endedSessions.push(...(await eraseAccounts(tx, 'shop_id', shop.id)));
    } else {
      await blankMember(write, account.uid);
      endedSessions.push(...(await eraseAccounts(tx, 'id', account.id)));
    }
    return request;
  });
}

export async function readDeletion(backend: Backend, staff: Staff, id: string): Promise<DeletionRequest> {
  return requestOf(present(await findDeletion(backend.db, staff.shopId, id)));
}

export async function readDeletions(backend: Backend, staff: Staff, query: ChangeQuery): Promise<ChangePage<DeletionRequest>> {
  const found = await changedDeletions(backend.db, staff.shopId, sinceOf(query), query.limit + 1);
  const page = found.slice(0, query.limit);
  return changePage(staff, query, page.map(requestOf), page.at(-1)?.updated_at, found.length);
}
