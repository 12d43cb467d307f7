import { createContext } from 'react';
import type { Account } from '@/services/session/savedSession';
import type { SessionActions } from '@/services/session/sessionActions';
import type { DeviceStore } from '@/services/sync/DeviceStore';

export interface SessionValue extends SessionActions {
  /** `starting` lasts through the first sync after signing in, which the FirstSync component shows. */
  phase: 'starting' | 'signedOut' | 'noShop' | 'inShop';
  account: Account | null;
  serverUrl: string;
  /** True on the phone, whose sign-in screen has a field for it. */
  asksForServer: boolean;
  /** The server ended the last session, rather than the user. */
  expired: boolean;
  /** Why the device's copy of the shop could not be read. */
  openProblem: string | null;
  /** Tries again what `starting` is waiting for. */
  retryStart(): Promise<void>;
  /** Enters the shop while the first sync goes on. Null until the shop itself has arrived. */
  skipFirstSync: (() => void) | null;
}

export const SessionContext = createContext<SessionValue | null>(null);
export const StoreContext = createContext<DeviceStore | null>(null);
