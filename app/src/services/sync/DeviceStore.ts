import type { Records, Resource } from '@quotation/domain/api';
import { conflict } from '@quotation/domain/errors';
import { ApiError } from '@/services/api/ApiError';
import type { Connection } from '@/services/api/client';
import { shopApi, type ShopApi } from '@/services/api/shopApi';
import { validate } from '@/services/validation/validate';
import { AREAS, scopeOf, type Device, type Owner } from './device';
import { Exchange } from './Exchange';
import type { Step } from './Ledger';
import { Listeners } from './Listeners';
import { Photos } from './Photos';
import type { Plan } from './plan';
import { privateNotes } from './privateNotes';
import { pullRecord } from './pull';
import { planKeepAsCopy } from './quotationPlans';
import { CREATE_PLANS, UPDATE_PLANS } from './recordPlans';
import { replicaOf, type Replica } from './replica';
import { isLined } from './resources';
import { statusReader, unsentReader } from './statusReader';
import type { Creates, Lookup, Patches, PrivateNotes, Row, ShopStore, SyncStatus, UnsentRecord, WriteState } from './types';
import { Uploads } from './Uploads';
import { stateOfWrites } from './writeStates';

const SCHEMA_STEMS = {
  shops: 'shop',
  products: 'product',
  customers: 'customer',
  quotations: 'quotation',
  'purchase-orders': 'purchaseOrder',
} as const;

/** The store itself. It calls the server only when asked to: `keepInSync` does the asking. */
export class DeviceStore implements ShopStore {
  readonly api: ShopApi;
  readonly replica: Replica;
  readonly exchange: Exchange;
  readonly uploads: Uploads;
  readonly photos: Photos;
  readonly notes: PrivateNotes;
  readonly unsent: () => readonly UnsentRecord[];
  readonly status: () => SyncStatus;
  /** Called when there is something new to send. */
  onQueued: (() => void) | undefined;
  private readonly listeners = new Listeners();
  private offline = false;
  private erased = false;

  constructor(device: Device, owner: Owner, connection: Omit<Connection, 'serverUrl' | 'onReach'>) {
    const { changed } = this.listeners;
    const isOffline = (): boolean => this.offline;
    const files = device.openPhotoFiles(scopeOf(owner));
    this.api = shopApi({ ...connection, serverUrl: owner.serverUrl, onReach: (reached) => this.setOffline(!reached) });
    this.replica = replicaOf(device, owner, changed);
    this.exchange = new Exchange(this.replica, this.api.records, changed);
    this.uploads = new Uploads(this.replica, files, this.api.media, isOffline, changed);
    this.photos = new Photos(this.replica, files, this.api.media, this.uploads, isOffline, () => this.queued());
    this.notes = privateNotes(this.replica, () => this.erased);
    this.unsent = unsentReader(this.replica);
    this.status = statusReader(this.replica, {
      version: () => this.listeners.version,
      unsent: this.unsent,
      photos: this.photos,
      link: () => ({ offline: this.offline, syncProblem: this.exchange.problem }),
    });
  }

  /** Reads the device's copy into memory. */
  load(): Promise<void> {
    return this.replica.ledger.sync();
  }

  readonly subscribe = (listener: () => void): (() => void) => this.listeners.add(listener);

  rows<R extends Resource>(resource: R): readonly Row<R>[] {
    return this.replica.view.rows(resource);
  }

  row<R extends Resource>(resource: R, id: string): Row<R> | undefined {
    return this.replica.view.row(resource, id);
  }

  writeState(resource: Resource, id: string): WriteState {
    return stateOfWrites(this.replica.queue.of(resource, id));
  }

  async lookUp<R extends Resource>(resource: R, id: string): Promise<Lookup<Records[R]>> {
    const { ledger, view } = this.replica;
    if (isLined(resource)) this.exchange.opened.add(id);
    const held = (): Promise<Records[R] | undefined> => ledger.transact(() => view.whole(resource, id));
    const record = await held();
    if (record) return { state: 'ready', record };
    if (this.offline) return { state: 'offline' };
    try {
      const fetched = await pullRecord(this.replica, this.api.records, resource, id);
      return fetched ? { state: 'ready', record: (await held()) ?? fetched } : { state: 'missing' };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { state: error.refused ? 'missing' : 'offline' };
    }
  }

  async create<R extends keyof Creates>(resource: R, input: Creates[R]): Promise<Records[R]> {
    const clean = (await validate(`${SCHEMA_STEMS[resource as keyof Creates]}Input`, input)) as Creates[R];
    return this.save(resource, async () => {
      // Saving one form twice makes one record, with what was saved last.
      const existing = await this.replica.view.whole(resource, clean.id);
      if (!existing) return CREATE_PLANS[resource](this.replica, clean);
      const { createdAt, ...patch } = clean;
      return UPDATE_PLANS[resource](this.replica, existing, patch as Patches[R]);
    });
  }

  async update<R extends keyof Patches>(resource: R, id: string, patch: Patches[R]): Promise<Records[R]> {
    const clean = (await validate(`${SCHEMA_STEMS[resource as keyof Patches]}Patch`, patch)) as Patches[R];
    if (!this.row(resource, id)) await this.lookUp(resource, id);
    return this.save(resource, async () => {
      const before = await this.replica.view.whole(resource, id);
      if (!before) throw conflict('not_on_device', 'Not synced to this device yet');
      return UPDATE_PLANS[resource](this.replica, before, clean);
    });
  }

  awaitNumber(id: string, ms: number): Promise<string | null> {
    const number = (): string | null => this.row('quotations', id)?.number ?? null;
    const over = (): boolean => number() !== null || this.offline || this.writeState('quotations', id).state !== 'waiting';
    if (over()) return Promise.resolve(number());
    return new Promise((resolve) => {
      const finish = (): void => {
        clearTimeout(timer);
        stop();
        resolve(number());
      };
      const timer = setTimeout(finish, ms);
      const stop = this.listeners.addEager(() => over() && finish());
    });
  }

  retry(resource: Resource, id: string): Promise<void> {
    const { queue } = this.replica;
    return this.commit(() =>
      queue
        .stuck(resource, id)
        .slice(0, 1)
        .map((write) => [queue.put({ ...write, problem: undefined })]),
    );
  }

  discard(resource: Resource, id: string): Promise<void> {
    const { queue } = this.replica;
    return this.commit(() => queue.drop(queue.stuck(resource, id)));
  }

  async keepAsCopy(id: string): Promise<string> {
    return (await this.save('quotations', () => planKeepAsCopy(this.replica, id))).id;
  }

  dismissNotice(id: string): Promise<void> {
    return this.commit(() => [[this.replica.notices.drop(id)]]);
  }

  async refresh(): Promise<void> {
    await this.exchange.syncAll();
    this.queued();
  }

  setOffline(offline: boolean): void {
    if (this.offline === offline) return;
    this.offline = offline;
    this.listeners.changed();
    if (!offline) this.photos.lookAgain();
  }

  /** `cache` leaves unsent writes, their photos and the private notes for this user's return. */
  async close(erase: 'nothing' | 'cache' | 'everything'): Promise<void> {
    const { ledger } = this.replica;
    this.photos.close();
    this.erased = erase === 'everything';
    if (erase === 'nothing') return ledger.close();
    return ledger.close(async () => {
      const areas = this.erased ? [AREAS.live, AREAS.wholes, AREAS.notes] : [AREAS.cursors, AREAS.rows, AREAS.wholes];
      const keys = await Promise.all(areas.map((area) => ledger.keys(area)));
      await ledger.commit(keys.map((step) => step.map((key) => [key, null])));
      await this.photos.remove((await this.photos.files.list()).map((file) => file.name));
    });
  }

  private async save<R extends Resource>(resource: R, plan: () => Plan | Promise<Plan>): Promise<Records[R]> {
    const { ledger, view } = this.replica;
    const record = await ledger.transact(async () => {
      const { id, steps } = await plan();
      await ledger.commit(steps);
      return view.whole(resource, id);
    });
    this.queued();
    return record as Records[R];
  }

  private async commit(steps: () => Step[]): Promise<void> {
    const { ledger } = this.replica;
    await ledger.transact(() => ledger.commit(steps()));
    this.queued();
  }

  private queued(): void {
    this.listeners.tellNow();
    this.onQueued?.();
  }
}
