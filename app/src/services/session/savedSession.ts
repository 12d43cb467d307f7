import type { Role } from '@quotation/domain/permissions';
import { tokenVault } from '@/platform/tokenVault';
import { asStorageError } from '@/services/sync/StorageError';

export interface Account {
  uid: string;
  email: string;
  role: Role | null;
  shopId: string | null;
}

/** The address outlasts signing out. */
export interface SavedSession {
  serverUrl: string;
  login: { token: string; account: Account } | null;
}

const FORMAT_VERSION = 1;

/** A vault that cannot be read, as after a phone's keys were reset, means signing in again. */
export async function readSession(): Promise<SavedSession | null> {
  try {
    return JSON.parse((await tokenVault.read()) ?? 'null');
  } catch {
    return null;
  }
}

export function writeSession(session: SavedSession): Promise<void> {
  return tokenVault.write(JSON.stringify({ ...session, version: FORMAT_VERSION })).catch(asStorageError);
}
