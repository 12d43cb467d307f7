import type { Session } from '@quotation/domain/api';
import { changeAccount, findAccount, lockAccount } from '../db/accounts';
import { dropLinks } from '../db/links';
import { dropSessions } from '../db/sessions';
import type { Db } from '../db/tables';
import type { Backend } from './backend';
import { issueLink, linkUrl, liveLink, spentLink, type LinkUse } from './links';
import { openSession } from './sessions';

/** Undefined when the address has no account. */
export async function resetLinkFor(db: Db, email: string, publicUrl: string, now: number): Promise<string | undefined> {
  const account = await findAccount(db, 'email', email);
  if (!account) return undefined;
  return linkUrl(publicUrl, 'reset', await issueLink(db, { purpose: 'reset', subject_id: account.id, shop_id: null }, now));
}

/** Works after the reply, whose timing then tells nothing about the address. */
export function mailResetLink(backend: Backend, email: string): void {
  const { mailer, throttles } = backend;
  if (!mailer) return;
  backend.inBackground('mail a reset link', async () => {
    const { consumedPoints } = await throttles.mailByRecipient.penalty(email);
    if (consumedPoints > throttles.mailByRecipient.points) return;
    const url = await resetLinkFor(backend.db, email, backend.publicUrl(), backend.now());
    if (!url) return;
    const text = `Open this link within an hour to choose a new password:\n\n${url}\n\nIf you did not ask for it, ignore this message. Your password stays as it is.\n`;
    await mailer(email, 'Reset your password', text);
  });
}

/** Signs every other device out. */
export async function chooseNewPassword(backend: Backend, { token, password }: LinkUse): Promise<Session> {
  const link = await liveLink(backend, 'reset', token);
  const password_hash = await backend.passwords.hash(password);
  const { email, ended, session } = await backend.db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, link.subject_id);
    if (!account || !(await dropLinks(tx, 'reset', account.id)).includes(link.id)) throw spentLink();
    await changeAccount(tx, account.id, { password_hash });
    const ended = await dropSessions(tx, 'account_id', account.id);
    return { email: account.email, ended, session: await openSession(tx, account, backend.now()) };
  });
  backend.announcements.emit('signedOut', ended);
  await backend.throttles.failuresByAccount.delete(email);
  return session;
}
