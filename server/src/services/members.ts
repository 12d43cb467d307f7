import { conflict } from '@quotation/domain/errors';
import type { Member } from '@quotation/domain/records/member';
import { stamped } from '@quotation/domain/records/record';
import { randomUUID } from 'node:crypto';
import { changeAccount, findAccount } from '../db/accounts';
import { dropLinks } from '../db/links';
import type { Saved, ShopWrite } from './shopWrite';

export function addMember(
  write: ShopWrite,
  { id, email, role, status }: Pick<Member, 'id' | 'email' | 'role' | 'status'>,
  accountId: string | null,
): Promise<Saved<Member>> {
  const member = { ...stamped({ id }, write.now), shopId: write.shop.id, uid: id, role, email, status };
  return write.insert('members', member, { email, account_id: accountId });
}

/** Their account lives on with no shop, under a new uid, since the old one stays in this shop's history. */
export async function removeMember(write: ShopWrite, member: Member): Promise<Saved<Member>> {
  if (member.role === 'owner') throw conflict('status_forbids', 'The owner cannot be removed', 'status');
  if (member.status === 'removed') throw conflict('status_repeated', 'This member is already removed', 'status');
  await dropLinks(write.tx, 'invite', member.id);
  const account = await findAccount(write.tx, 'uid', member.uid);
  if (account) {
    await changeAccount(write.tx, account.id, { uid: randomUUID(), shop_id: null, role: null });
    await write.signOutEverywhere(account.id);
  }
  return write.update('members', { ...member, status: 'removed' }, {});
}
