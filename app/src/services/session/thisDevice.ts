import { openPhotoFiles } from '@/platform/photoFiles';
import { deviceStorage } from '@/platform/storage';
import { otherTabs } from '@/platform/tabs';
import { newId } from '@/services/newId';
import type { Device } from '@/services/sync/device';

export const thisDevice: Device = {
  storage: deviceStorage,
  tabs: otherTabs,
  openPhotoFiles,
  now: () => new Date().toISOString(),
  newId,
};
