import type { Session } from '@quotation/domain/api';
import { conflict, RuleError } from '@quotation/domain/errors';
import { randomUUID } from 'node:crypto';
import { findAccount, insertAccount, lockAccount } from '../db/accounts';
import type { AccountRow, Db } from '../db/tables';
import type { Backend } from './backend';
import { Refusal } from './refusals';
import { openSession } from './sessions';
import { spend } from './throttles';

interface Credentials {
  email: string;
  password: string;
}

const ATTEMPTS = 'failed attempts';

export function emailTaken(): RuleError {
  return conflict('email_taken', 'That e-mail already has an account. Sign in instead', 'email');
}

export function wrongPassword(message: string): RuleError {
  return new RuleError('invalid', { code: 'wrong_password', message, field: 'password' });
}

export async function newAccount(backend: Backend, { email, password }: Credentials): Promise<AccountRow> {
  const password_hash = await backend.passwords.hash(password);
  return { id: randomUUID(), uid: randomUUID(), email, password_hash, shop_id: null, role: null };
}

/** The account, if this is its password. Every check of a password comes here, so that each failure counts. */
export function accountProvedBy(
  backend: Backend,
  { email, password }: Credentials,
  address: string,
): Promise<AccountRow | undefined> {
  const { failuresByAccount, failuresByAddress } = backend.throttles;
  return backend.turns.acquire(`password ${email}`, async () => {
    const account = await findAccount(backend.db, 'email', email);
    // Counted first and given back on success, so that a burst cannot outrun the count.
    await spend(failuresByAddress, address, ATTEMPTS);
    await spend(failuresByAccount, email, ATTEMPTS).catch(async (refusal: unknown) => {
      await failuresByAddress.reward(address);
      throw refusal;
    });
    if (!(await backend.passwords.matches(account?.password_hash, password))) return undefined;
    await Promise.all([failuresByAddress.reward(address), failuresByAccount.delete(email)]);
    return account;
  });
}

/** The account as it is now, unless it was reset or deleted while its password was being checked. */
export async function lockProvedAccount(transaction: Db, proved: AccountRow): Promise<AccountRow | undefined> {
  const account = await lockAccount(transaction, proved.id);
  return account?.password_hash === proved.password_hash ? account : undefined;
}

export async function signUp(backend: Backend, credentials: Credentials, address: string): Promise<Session> {
  const { failuresByAddress } = backend.throttles;
  const account = await newAccount(backend, credentials);
  return backend.db.transaction().execute(async (tx) => {
    // A refusal shows that the address has an account, so it counts as a failed attempt.
    await spend(failuresByAddress, address, ATTEMPTS);
    const inserted = await insertAccount(tx, account).catch(async (error: unknown) => {
      await failuresByAddress.reward(address);
      throw error;
    });
    if (!inserted) throw emailTaken();
    await failuresByAddress.reward(address);
    return openSession(tx, account, backend.now());
  });
}

export async function signIn(backend: Backend, credentials: Credentials, address: string): Promise<Session> {
  const refusal = new Refusal(401, { code: 'wrong_credentials', message: 'Wrong e-mail or password' });
  const proved = await accountProvedBy(backend, credentials, address);
  if (!proved) throw refusal;
  return backend.db.transaction().execute(async (tx) => {
    const account = await lockProvedAccount(tx, proved);
    if (!account) throw refusal;
    return openSession(tx, account, backend.now());
  });
}
