import type { Session } from '@quotation/domain/api';
import { DAY_MS } from '@quotation/domain/calendar';
import type { StoredChange } from '@/platform/storage.types';
import { DeviceStore } from '@/services/sync/DeviceStore';
import { StorageError } from '@/services/sync/StorageError';
import { PASSWORD } from '../../support/server';
import { Disk } from '../support/memoryDevice';
import type { Dice } from './Dice';
import type { SimNetwork } from './SimNetwork';
import type { SimServer } from './SimServer';

interface Life {
  over: boolean;
  unauthorized: boolean;
  stores: DeviceStore[];
}

/** A phone, or a browser with two tabs, whose clock, link and disk cannot be trusted. */
export class SimDevice {
  online = true;
  /** The share of writes that stop halfway, in percent. At some of them the app also dies. */
  diskBadness = 0;
  private readonly disk = new Disk();
  private readonly clockError: number;
  private readonly tabs: number;
  private life: Life = { over: true, unauthorized: false, stores: [] };

  constructor(
    readonly index: number,
    private readonly email: string,
    private session: Session,
    private readonly world: { server: SimServer; network: SimNetwork; dice: Dice },
  ) {
    this.clockError = (world.dice.pick([0, 0, 0, -0.01, 0.01, -3, 3, -400, 400]) ?? 0) * DAY_MS;
    this.tabs = world.dice.chance(30) ? 2 : 1;
  }

  get stores(): DeviceStore[] {
    return this.life.stores;
  }

  crash(): void {
    this.life.over = true;
  }

  revokeToken(): Promise<unknown> {
    return this.world.server.call('POST', '/auth/logout', this.session.token).catch(() => undefined);
  }

  /** Starts the app again if it died, and signs in again after a 401. */
  async wake(): Promise<void> {
    if (this.life.unauthorized) {
      for (const store of this.stores) await store.close('cache').catch(ignoreStorageError);
      this.session = await this.world.server.call('POST', '/auth/login', undefined, { email: this.email, password: PASSWORD });
      this.crash();
    }
    if (!this.life.over) return;
    const life: Life = { over: false, unauthorized: false, stores: [] };
    this.life = life;
    for (let tab = 0; tab < this.tabs; tab++) life.stores.push(this.open(life));
    for (const store of life.stores) await store.load().catch(ignoreStorageError);
  }

  private open(life: Life): DeviceStore {
    const { server, network, dice } = this.world;
    const cutShort = (steps: readonly (readonly StoredChange[])[]): StoredChange[] | undefined => {
      if (life.over) return [];
      if (!dice.chance(this.diskBadness)) return undefined;
      life.over = dice.chance(40);
      const whole = dice.below(steps.length + 1);
      return [...steps.slice(0, whole).flat(), ...(steps[whole] ?? []).filter(() => dice.chance(50))];
    };
    const beforeRead = (): void => {
      if (life.over || dice.chance(this.diskBadness / 4)) throw new Error('The disk cannot be read');
    };
    const device = {
      storage: this.disk.storage(cutShort, beforeRead),
      tabs: this.tabs > 1 ? this.disk.tabs() : null,
      openPhotoFiles: this.disk.openPhotoFiles,
      now: () => new Date(server.now + this.clockError).toISOString(),
      newId: dice.id,
    };
    const { token, uid, shopId } = this.session;
    return new DeviceStore(
      device,
      { serverUrl: '', shopId: shopId ?? '', uid },
      {
        token,
        adapter: (request) => (this.online && !life.over ? network.carry(request) : Promise.reject(new Error('No link'))),
        onUnauthorized: () => (life.unauthorized = true),
      },
    );
  }
}

function ignoreStorageError(error: unknown): void {
  if (!(error instanceof StorageError)) throw error;
}
