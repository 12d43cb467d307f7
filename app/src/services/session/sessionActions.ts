import type { Session } from '@quotation/domain/api';
import type { ShopInput } from '@quotation/domain/schemas/shop';
import { deviceNetwork } from '@/platform/network';
import type { AccountsApi } from '@/services/api/accounts';
import { ApiError } from '@/services/api/ApiError';
import { shopApi } from '@/services/api/shopApi';
import { newId } from '@/services/newId';
import { validate } from '@/services/validation/validate';
import type { Account } from './savedSession';
import { serverAddress } from './serverAddress';
import type { SessionKeeper } from './SessionKeeper';

/** Each checks its input, and rejects with a RuleError or an ApiError. A bad server address is an error on `serverUrl`. */
export interface SessionActions {
  /** Takes the text as typed. It is checked and tidied by the next action. Ignored on the web and while signed in. */
  setServerUrl(url: string): void;
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  /** `sendsMail` is false on a server that has no mail set up, whose operator prints the link. */
  requestReset(email: string): Promise<{ sendsMail: boolean }>;
  finishReset(token: string, password: string): Promise<void>;
  acceptInvite(token: string, password: string): Promise<void>;
  openShop(input: ShopInput): Promise<void>;
  /** Asks whether an account without a shop has gained one on another device. True if so. */
  findShop(): Promise<boolean>;
  /** Clears the shop's data from the device, and keeps unsent writes for this user's return. */
  signOut(): Promise<void>;
  deleteMyData(password: string): Promise<void>;
}

export function sessionActions(keeper: SessionKeeper): SessionActions {
  const address = (): string => deviceNetwork.origin ?? serverAddress(keeper.state.serverUrl, __DEV__);

  async function begin(email: string, ask: (accounts: AccountsApi) => Promise<Session>): Promise<void> {
    const serverUrl = address();
    const { token, uid, shopId, role } = await ask(shopApi({ serverUrl }).accounts);
    await keeper.enter({ serverUrl, login: { token, account: { uid, email, shopId, role } } });
  }

  async function join(token: string | undefined, membership: Pick<Account, 'shopId' | 'role'>): Promise<void> {
    const { serverUrl, login } = keeper.state;
    if (!login || login.token !== token) return;
    await keeper.enter({ serverUrl, login: { token, account: { ...login.account, ...membership } } });
  }

  async function findShop(): Promise<boolean> {
    const { login } = keeper.state;
    if (!login) return false;
    // Before there is a shop the server refuses.
    const member = await keeper
      .api()
      .records.get('members', login.account.uid)
      .catch((error) => (error instanceof ApiError && error.refused ? null : Promise.reject(error)));
    if (member) await join(login.token, { shopId: member.shopId, role: member.role });
    return member !== null;
  }

  return {
    setServerUrl: (url) => keeper.setServerUrl(deviceNetwork.origin ?? url),
    async signUp(email, password) {
      const input = await validate('signUp', { email, password });
      await begin(input.email, (accounts) => accounts.signUp(input));
    },
    async signIn(email, password) {
      const input = await validate('signIn', { email, password });
      await begin(input.email, (accounts) => accounts.signIn(input));
    },
    async requestReset(email) {
      const input = await validate('resetRequest', { email });
      return shopApi({ serverUrl: address() }).accounts.requestReset(input);
    },
    async finishReset(token, password) {
      const input = await validate('linkUse', { token, password });
      await begin('', (accounts) => accounts.finishReset(input));
    },
    async acceptInvite(token, password) {
      const input = await validate('linkUse', { token, password });
      await begin('', (accounts) => accounts.acceptInvite(input));
    },
    async openShop(typed) {
      const input = await validate('shopInput', typed);
      const token = keeper.state.login?.token;
      try {
        await join(token, { shopId: (await keeper.api().accounts.openShop(input)).id, role: 'owner' });
      } catch (error) {
        // An earlier try whose reply was lost, or another device, has already opened one.
        if (!(error instanceof ApiError && error.status === 409 && (await findShop()))) throw error;
      }
    },
    findShop,
    async signOut() {
      const { serverUrl, login } = keeper.state;
      const leaving = keeper.leave('cache');
      // Offline, the token is only forgotten.
      if (login) void leaving.then(shopApi({ serverUrl, token: login.token }).accounts.signOut).catch(() => undefined);
      await leaving;
    },
    async deleteMyData(password) {
      const input = await validate('deletionRequest', { id: newId(), password });
      const session = keeper.state;
      await keeper.api().accounts.requestDeletion(input);
      await keeper.eraseEverything(session);
    },
  };
}
