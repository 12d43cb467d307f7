import type { DeletionRequest, Session } from '@quotation/domain/api';
import type { Shop } from '@quotation/domain/records/shop';
import type { ShopInput } from '@quotation/domain/schemas/shop';
import type { Call } from './client';

type Credentials = { email: string; password: string };
type LinkUse = { token: string; password: string };

export interface AccountsApi {
  signUp(input: Credentials): Promise<Session>;
  signIn(input: Credentials): Promise<Session>;
  requestReset(input: { email: string }): Promise<{ sendsMail: boolean }>;
  finishReset(input: LinkUse): Promise<Session>;
  acceptInvite(input: LinkUse): Promise<Session>;
  signOut(): Promise<unknown>;
  openShop(input: ShopInput): Promise<Shop>;
  requestDeletion(input: { id: string; password: string }): Promise<DeletionRequest>;
}

export function accountsApi(call: Call): AccountsApi {
  const post = <T>(url: string, data: object): Promise<T> => call({ method: 'POST', url, data });
  return {
    signUp: (input) => post('/auth/signup', input),
    signIn: (input) => post('/auth/login', input),
    requestReset: (input) => post('/auth/reset', input),
    finishReset: (input) => post('/auth/reset', input),
    acceptInvite: (input) => post('/auth/invite/accept', input),
    signOut: () => post('/auth/logout', {}),
    openShop: (input) => post('/shops', input),
    requestDeletion: (input) => post('/deletion-requests', input),
  };
}
