import type { Problem } from '@quotation/domain/errors';
import type { Writer } from '@quotation/domain/records/record';
import type { Cursor } from './cursor';
import { AREAS, scopeOf, type Device, type Owner } from './device';
import { Ledger, type Change } from './Ledger';
import type { Lineage } from './lineage';
import { Overlay } from './Overlay';
import { RESOURCES } from './resources';
import { RowCache } from './RowCache';
import { Shelf } from './Shelf';
import type { SyncNotice } from './types';
import { WriteQueue } from './WriteQueue';

/** All that the device keeps for one user of one shop. */
export interface Replica {
  device: Device;
  owner: Owner;
  ledger: Ledger;
  cache: RowCache;
  queue: WriteQueue;
  view: Overlay;
  /** By resource. */
  cursors: Shelf<Cursor>;
  /** By quotation. */
  lineages: Shelf<Lineage>;
  notices: Shelf<SyncNotice>;
  /** By path: photos that the server does not have yet. */
  uploads: Shelf<{ problem?: Problem }>;
}

export function replicaOf(device: Device, owner: Owner, onChange: () => void): Replica {
  const ledger = new Ledger(device, scopeOf(owner), onChange);
  const cache = new RowCache(ledger);
  const queue = new WriteQueue(ledger, device);
  return {
    device,
    owner,
    ledger,
    cache,
    queue,
    view: new Overlay(cache, queue),
    cursors: new Shelf(ledger, AREAS.cursors),
    lineages: new Shelf(ledger, AREAS.lineages),
    notices: new Shelf(ledger, AREAS.notices),
    uploads: new Shelf(ledger, AREAS.uploads),
  };
}

export function writerOf({ view, owner, device }: Replica): Writer {
  const shop = view.row('shops', owner.shopId);
  if (!shop) throw new Error('The shop has not reached this device yet');
  return { shop, uid: owner.uid, now: device.now() };
}

/** Whether all that the device holds is from this history of the server. Rows that a failed write left with no cursor may be from any. */
export function belongsTo({ cursors, cache }: Replica, epoch: string | undefined): boolean {
  const known = cursors.all();
  if (known.length === 0) return RESOURCES.every((resource) => cache.rows(resource).size === 0);
  return known.every(([, cursor]) => cursor.epoch === epoch);
}

/** A record has one notice at a time, so work that is redone after a crash does not tell the user twice. */
export function noticeAbout({ notices }: Replica, about: SyncNotice['about'], message: string): Change {
  return notices.put(about.id, { id: about.id, message, about });
}
