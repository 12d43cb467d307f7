import type { Session } from '@quotation/domain/api';
import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';
import { DeviceStore } from '@/services/sync/DeviceStore';
import { Disk } from './memoryDevice';

export type Request = InternalAxiosRequestConfig;
/** Stands between the device and the server. `deliver` makes the real call. */
export type Link = (request: Request, deliver: () => Promise<AxiosResponse>) => Promise<AxiosResponse>;

export const OPEN_LINK: Link = (_, deliver) => deliver();
export const DEAD_LINK: Link = () => Promise.reject(new Error('No link'));
/** The server does each write, and the device never hears. */
export const REPLIES_LOST: Link = async (request, deliver) => {
  const response = await deliver();
  if (request.method !== 'get') throw new Error('The reply was lost');
  return response;
};

const http = axios.getAdapter('http');

/** The real store on a disk in memory, talking HTTP to a real server. It syncs only when a test calls `refresh`. */
export class TestDevice {
  link: Link = OPEN_LINK;
  diskFull = false;
  unauthorized = 0;
  readonly requests: Request[] = [];
  store!: DeviceStore;

  constructor(
    private readonly serverUrl: string,
    public user: Session,
    readonly disk: Disk = new Disk(),
    private readonly hasTabs: boolean = false,
  ) {}

  /** Forgets all that was in memory. */
  async restart(): Promise<DeviceStore> {
    const { disk, serverUrl, user } = this;
    const device = {
      storage: disk.storage(
        () => (this.diskFull ? [] : undefined),
        () => undefined,
      ),
      tabs: this.hasTabs ? disk.tabs() : null,
      openPhotoFiles: disk.openPhotoFiles,
      now: () => new Date().toISOString(),
      newId: randomUUID,
    };
    const adapter = (request: Request): Promise<AxiosResponse> => {
      this.requests.push(request);
      return this.link(request, () => http(request));
    };
    const owner = { serverUrl, shopId: user.shopId ?? '', uid: user.uid };
    this.store = new DeviceStore(device, owner, { token: user.token, adapter, onUnauthorized: () => this.unauthorized++ });
    await this.store.load();
    return this.store;
  }

  /** The JSON bodies of the writes that it has tried. */
  bodies(): Record<string, unknown>[] {
    return this.requests.filter(({ data }) => typeof data === 'string').map(({ data }) => JSON.parse(data));
  }
}

/** Signed in, with its first sync done. */
export async function syncedDevice(...args: ConstructorParameters<typeof TestDevice>): Promise<TestDevice> {
  const device = new TestDevice(...args);
  await (await device.restart()).refresh();
  return device;
}
