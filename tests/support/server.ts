import type { Session } from '@quotation/domain/api';
import type { Problem } from '@quotation/domain/errors';
import type { InvitedMember } from '@quotation/domain/records/member';
import type { Shop } from '@quotation/domain/records/shop';
import type { ShopPatch } from '@quotation/domain/schemas/shop';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp, type AppOptions, type QuotationServer } from '../../server/src/app';
import { openStorage, type Storage } from '../../server/src/db/storage';

export { openMemoryStorage } from '../../server/src/standIn/memoryStorage';

export const PASSWORD = 'correct horse';

/**
 * The real app with cheap password hashing and no limit on calls, not listening: drive it with `app.inject`.
 * To restart it, close the app and build another on the same storage. `backend.announcements` tells of each change.
 */
export function buildTestApp(storage: Storage, options: AppOptions = {}): QuotationServer {
  const forTests = { passwordCost: { memoryCost: 8, timeCost: 1 }, callsPerMinute: 1e9, logger: { level: 'error' } };
  return buildApp(storage, { ...forTests, ...options });
}

export interface ServerOptions extends AppOptions {
  /** Left in place on closing. Without it, a temporary folder is made and removed. */
  dataDir?: string;
  databaseUrl?: string;
  port?: number;
}

export interface RunningServer extends QuotationServer {
  url: string;
  dataDir: string;
  close(): Promise<void>;
}

/** The real server on a real SQLite file, listening on loopback. */
export async function startServer({
  dataDir: given,
  databaseUrl,
  port = 0,
  ...options
}: ServerOptions = {}): Promise<RunningServer> {
  const dataDir = given ?? mkdtempSync(join(tmpdir(), 'quotation-data-'));
  const storage = await openStorage({ dataDir, databaseUrl });
  const { app, backend } = buildTestApp(storage, options);
  const url = await app.listen({ port, host: '127.0.0.1' });
  async function close(): Promise<void> {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    await storage.close();
    if (!given) rmSync(dataDir, { recursive: true, force: true });
  }
  let closed: Promise<void> | undefined;
  return { app, backend, url, dataDir, close: () => (closed ??= close()) };
}

export interface Answer<T> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the bytes of anything else. */
  body: T;
}

/** `get`, `post`, `patch` and `upload` give the reply's body, and throw on a refusal. `call` gives any reply. */
export interface ApiClient {
  call<T = Problem>(method: string, path: string, body?: unknown, headers?: Record<string, string>): Promise<Answer<T>>;
  get<T>(path: string): Promise<T>;
  post<T>(path: string, body?: unknown): Promise<T>;
  patch<T>(path: string, body: unknown): Promise<T>;
  /** Gives the photo's path. */
  upload(jpeg: Uint8Array, id?: string): Promise<string>;
}

export function photoForm(jpeg: Uint8Array, id?: string): FormData {
  const form = new FormData();
  if (id) form.append('id', id);
  form.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** A body that is a string or a form is sent as it is. */
export function apiClient(url: string, token?: string): ApiClient {
  const call: ApiClient['call'] = async (method, path, body, headers) => {
    const isForm = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        ...(token ? { authorization: `Bearer ${token}` } : {}),
        ...(body === undefined || isForm ? {} : { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer };
  };
  async function succeed<T>(method: string, path: string, body?: unknown): Promise<T> {
    const answer = await call<T>(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }
  return {
    call,
    get: (path) => succeed('GET', path),
    post: (path, body) => succeed('POST', path, body),
    patch: (path, body) => succeed('PATCH', path, body),
    upload: async (jpeg, id) => (await succeed<{ path: string }>('POST', '/media', photoForm(jpeg, id))).path,
  };
}

export interface TestUser extends Session, ApiClient {
  email: string;
  password: string;
}

export interface TestMember extends TestUser {
  shopId: string;
}

function freshEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function signUp(url: string, email: string = freshEmail()): Promise<TestUser> {
  const session = await apiClient(url).post<Session>('/auth/signup', { email, password: PASSWORD });
  return { ...session, ...apiClient(url, session.token), email, password: PASSWORD };
}

/** Signs up and creates a shop, by default Test Tiles in India with 18% tax. */
export async function signUpOwner(url: string, shop: ShopPatch = {}, email?: string): Promise<TestMember> {
  const user = await signUp(url, email);
  const { id } = await user.post<Shop>('/shops', { id: randomUUID(), name: 'Test Tiles', taxPct: 18, ...shop });
  return { ...user, shopId: id, role: 'owner' };
}

export async function addSalesperson(url: string, owner: TestMember, email: string = freshEmail()): Promise<TestMember> {
  const { inviteToken } = await owner.post<InvitedMember>('/members', { id: randomUUID(), email });
  const session = await apiClient(url).post<Session>('/auth/invite/accept', { token: inviteToken, password: PASSWORD });
  return { ...session, ...apiClient(url, session.token), shopId: owner.shopId, email, password: PASSWORD };
}
