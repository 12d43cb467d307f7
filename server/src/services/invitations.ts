import type { Session } from '@quotation/domain/api';
import { conflict } from '@quotation/domain/errors';
import type { InvitedMember, Member } from '@quotation/domain/records/member';
import { changeAccount, findAccount, insertAccount } from '../db/accounts';
import { dropLinks } from '../db/links';
import { findRecord, membersWithEmail } from '../db/records';
import { accountProvedBy, emailTaken, lockProvedAccount, newAccount, wrongPassword } from './accounts';
import type { Backend } from './backend';
import { onlyOnce, type WriteKey } from './idempotency';
import { issueLink, linkUrl, liveLink, spentLink, type LinkUse } from './links';
import { addMember, removeMember } from './members';
import { idTaken } from './refusals';
import { openSession, type Staff } from './sessions';
import { saved, writeInShop, type Saved, type ShopWrite } from './shopWrite';
import { spend } from './throttles';

interface Invitation {
  id: string;
  email: string;
}

/** A new invitation replaces one that is still open for the same address. */
async function addInvitedMember(write: ShopWrite, { id, email }: Invitation): Promise<Saved<Member>> {
  if (await findAccount(write.tx, 'uid', id)) throw idTaken();
  for (const member of await membersWithEmail(write.tx, write.shop.id, email)) {
    if (member.status === 'active') throw conflict('already_member', 'That person is already a member of this shop', 'email');
    if (member.status === 'invited') await removeMember(write, member);
  }
  return addMember(write, { id, email, role: 'sales', status: 'invited' }, null);
}

/** Repeated, it gives another link, since the first is kept only as a hash. Using one spends both. */
export async function invite(
  backend: Backend,
  staff: Staff,
  input: Invitation,
  writeKey: WriteKey | undefined,
): Promise<Member & Partial<InvitedMember>> {
  await spend(backend.throttles.invitesByShop, staff.shopId, 'invitations');
  const { member, inviteToken, shopName, isNew } = await writeInShop(backend, staff, async (write) => {
    const { record: member } = await onlyOnce(write, 'members', writeKey, input, async () => {
      const stored = await write.find('members', input.id);
      return stored ? saved(stored) : addInvitedMember(write, input);
    });
    const link = { purpose: 'invite', subject_id: member.id, shop_id: staff.shopId } as const;
    const inviteToken = member.status === 'invited' ? await issueLink(write.tx, link, write.nowMs) : null;
    return { member, inviteToken, shopName: write.shop.name, isNew: write.changes.length > 0 };
  });
  if (!inviteToken) return member;

  const inviteUrl = linkUrl(backend.publicUrl(), 'invite', inviteToken);
  const { mailer } = backend;
  const sendsMail = mailer !== undefined && isNew;
  if (sendsMail) {
    const text = `You are invited to make quotations for ${shopName}.\n\nOpen this link within 7 days to join:\n\n${inviteUrl}\n`;
    backend.inBackground('mail an invitation', () => mailer(member.email, `Join ${shopName}`, text));
  }
  return { ...member, inviteToken, inviteUrl, sendsMail };
}

/** An address that has an account joins with that account's password, which stays as it is. */
export async function acceptInvitation(backend: Backend, { token, password }: LinkUse, address: string): Promise<Session> {
  const link = await liveLink(backend, 'invite', token);
  const invited = link.shop_id && (await findRecord(backend.db, 'members', link.shop_id, link.subject_id));
  if (!invited) throw spentLink();
  const { email, shopId, uid } = invited;
  const hasAccount = !!(await findAccount(backend.db, 'email', email));
  const account = await (hasAccount
    ? accountProvedBy(backend, { email, password }, address)
    : newAccount(backend, { email, password }));
  const notTheirPassword = wrongPassword('This e-mail already has an account. Enter its current password');
  if (!account) throw notTheirPassword;

  return writeInShop(backend, invited, async (write) => {
    if (!(await dropLinks(write.tx, 'invite', uid)).includes(link.id)) throw spentLink();
    if (!hasAccount && !(await insertAccount(write.tx, account))) throw emailTaken();
    const current = await lockProvedAccount(write.tx, account);
    if (!current) throw notTheirPassword;
    if (current.shop_id) throw conflict('has_shop', 'This account already belongs to another shop');
    const membership = { uid, shop_id: shopId, role: invited.role };
    await changeAccount(write.tx, account.id, membership);
    // Its other devices know it by its old uid.
    await write.signOutEverywhere(account.id);
    await write.update('members', { ...invited, status: 'active' }, { account_id: account.id });
    return openSession(write.tx, { ...current, ...membership }, write.nowMs);
  });
}
