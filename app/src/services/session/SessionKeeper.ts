import pLimit from 'p-limit';
import { BUILT_IN_SERVER_URL } from '@/config/server';
import { deviceNetwork } from '@/platform/network';
import { forgetPrinted } from '@/platform/print';
import { shopApi, type ShopApi } from '@/services/api/shopApi';
import { problemOf } from '@/services/problemOf';
import { DeviceStore } from '@/services/sync/DeviceStore';
import { keepInSync } from '@/services/sync/keepInSync';
import { readSession, writeSession, type SavedSession } from './savedSession';
import { thisDevice } from './thisDevice';

export interface SessionState extends SavedSession {
  /** False until the saved session has been read. */
  known: boolean;
  /** Set once the device's copy of the user's shop is in memory. */
  store: DeviceStore | null;
  /** Why that copy could not be read. */
  openProblem: string | null;
  /** The server ended the last session, rather than the user. */
  expired: boolean;
}

type Erase = Parameters<DeviceStore['close']>[0];
const TOPIC = 'session';

/** Holds who is signed in, in step with other tabs, and keeps that user's store open. */
export class SessionKeeper {
  state: SessionState = {
    serverUrl: deviceNetwork.origin ?? BUILT_IN_SERVER_URL,
    login: null,
    known: false,
    store: null,
    openProblem: null,
    expired: false,
  };
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = pLimit(1);
  private open: { store: DeviceStore; stopSyncing?: () => void } | undefined;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns the way to stop. */
  start(): () => void {
    void this.reload();
    const stopListening = thisDevice.tabs?.listen(TOPIC, this.reload);
    return () => {
      stopListening?.();
      void this.inTurn(() => this.closeStore('nothing'));
    };
  }

  readonly reload = (): Promise<void> =>
    this.inTurn(async () => {
      const saved = await readSession();
      const serverUrl = deviceNetwork.origin ?? saved?.serverUrl ?? BUILT_IN_SERVER_URL;
      await this.adopt({ serverUrl, login: saved?.login ?? null }).catch(this.report);
    });

  /** For calls that do not go through a store. */
  api(): ShopApi {
    const token = this.state.login?.token;
    return shopApi({ serverUrl: this.state.serverUrl, token, onUnauthorized: () => this.expire(token) });
  }

  setServerUrl(serverUrl: string): void {
    if (!this.state.login) this.publish({ serverUrl });
  }

  /** Takes the place of whoever was signed in. */
  enter(session: SavedSession): Promise<void> {
    return this.inTurn(async () => {
      await writeSession(session);
      thisDevice.tabs?.announce(TOPIC);
      await this.adopt(session);
      this.publish({ expired: false });
    });
  }

  leave(erase: Erase): Promise<void> {
    return this.inTurn(() => this.leaveNow(erase));
  }

  /** Also when a 401 has signed the user out first, as it can while their deletion is being answered. */
  async eraseEverything({ serverUrl, login }: SavedSession): Promise<void> {
    await this.leave('everything');
    this.publish({ expired: false });
    if (!login?.account.shopId) return;
    await new DeviceStore(thisDevice, { serverUrl, shopId: login.account.shopId, uid: login.account.uid }, {}).close(
      'everything',
    );
  }

  private async leaveNow(erase: Erase): Promise<void> {
    const session = { serverUrl: this.state.serverUrl, login: null };
    const written = writeSession(session).then(() => thisDevice.tabs?.announce(TOPIC));
    await Promise.all([written, this.adopt(session, erase)]);
  }

  /** A late 401 for an earlier token must not end the present session. */
  private expire(token: string | undefined): void {
    this.inTurn(async () => {
      if (!token || token !== this.state.login?.token) return;
      const saved = (await readSession())?.login;
      // Another tab has signed in anew, and its notice is on the way.
      if (saved && saved.token !== token) return;
      this.publish({ expired: true });
      await this.leaveNow('cache');
    }).catch(this.report);
  }

  private async adopt(session: SavedSession, erase: Erase = 'cache'): Promise<void> {
    const { serverUrl, login } = session;
    const shopId = login?.account.shopId;
    if (this.state.store && this.open && login?.token === this.state.login?.token) return this.publish(session);
    const sameUser = login?.account.uid === this.state.login?.account.uid;
    this.publish({ ...session, known: true, store: null, openProblem: null });
    await this.closeStore(sameUser ? 'nothing' : erase);
    if (!login || !shopId) return;
    const { token, account } = login;
    const store = new DeviceStore(
      thisDevice,
      { serverUrl, shopId, uid: account.uid },
      { token, onUnauthorized: () => this.expire(token) },
    );
    this.open = { store };
    try {
      await store.load();
    } catch (error) {
      return this.report(error);
    }
    this.publish({ store });
    this.open.stopSyncing = keepInSync(store, deviceNetwork, token);
  }

  private async closeStore(erase: Erase): Promise<void> {
    const { open } = this;
    this.open = undefined;
    open?.stopSyncing?.();
    await open?.store.close(erase);
    if (erase !== 'nothing') forgetPrinted();
  }

  private readonly report = (error: unknown): void => this.publish({ openProblem: problemOf(error).message });

  private publish(changes: Partial<SessionState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of [...this.listeners]) listener();
  }
}
