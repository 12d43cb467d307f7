import type { Instant } from '@quotation/domain/calendar';
import type { OpenPhotoFiles } from '@/platform/photoFiles.types';
import type { DeviceStorage } from '@/platform/storage.types';
import type { OtherTabs } from '@/platform/tabs.types';

/** All that the sync code needs from the machine that it runs on. */
export interface Device {
  storage: DeviceStorage;
  tabs: OtherTabs | null;
  openPhotoFiles: OpenPhotoFiles;
  now(): Instant;
  newId(): string;
}

export interface Owner {
  serverUrl: string;
  shopId: string;
  uid: string;
}

/** A release that changes what is stored takes the next number, and carries the older keys over. */
const FORMAT_VERSION = 1;

/** Starts every key that one user of one shop has on the device. */
export function scopeOf({ serverUrl, shopId, uid }: Owner): string {
  return `v${FORMAT_VERSION}|${serverUrl}|${shopId}|${uid}|`;
}

/** The parts of a scope. Those under `live/` are also held in memory. */
export const AREAS = {
  live: 'live/',
  rows: 'live/rows/',
  cursors: 'live/cursor/',
  writes: 'live/write/',
  lineages: 'live/lineage/',
  notices: 'live/notice/',
  uploads: 'live/upload/',
  wholes: 'whole/',
  notes: 'note/',
} as const;
