import type { Session } from '@quotation/domain/api';
import { DAY_MS } from '@quotation/domain/calendar';
import type { Role } from '@quotation/domain/permissions';
import { dropSessions, findSessionHolder, insertSession, touchSession } from '../db/sessions';
import type { AccountRow, Db } from '../db/tables';
import type { Backend } from './backend';
import { noShop, notSignedIn } from './refusals';
import { digest, randomToken } from './secrets';

export const SESSION_IDLE_MS = 90 * DAY_MS;

/** Someone signed in who works in a shop. */
export interface Staff {
  uid: string;
  shopId: string;
  role: Role;
  timeZone: string;
  epoch: string;
}

export interface Caller {
  sessionId: string;
  accountId: string;
  /** Null before they have a shop. */
  staff: Staff | null;
}

export async function openSession(db: Db, account: AccountRow, now: number): Promise<Session> {
  const token = randomToken();
  await insertSession(db, digest(token), account.id, now);
  return { token, uid: account.uid, shopId: account.shop_id, role: account.role };
}

export async function callerWith(backend: Backend, token: string): Promise<Caller> {
  const sessionId = digest(token);
  const holder = await findSessionHolder(backend.db, sessionId);
  const now = backend.now();
  if (!holder || now - holder.used_at > SESSION_IDLE_MS) throw notSignedIn();
  // In the background, so that reading still works on a full disk.
  if (now - holder.used_at > DAY_MS) backend.inBackground('renew a session', () => touchSession(backend.db, sessionId, now));
  const { id: accountId, uid, shop_id: shopId, role, time_zone: timeZone, epoch } = holder;
  return { sessionId, accountId, staff: shopId && role && timeZone && epoch ? { uid, shopId, role, timeZone, epoch } : null };
}

export function staffOf({ staff }: Caller): Staff {
  if (!staff) throw noShop();
  return staff;
}

export async function signOut(backend: Backend, { sessionId }: Caller): Promise<void> {
  backend.announcements.emit('signedOut', await dropSessions(backend.db, 'id', sessionId));
}
