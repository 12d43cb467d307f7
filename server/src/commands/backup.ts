import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { copyTables, isEmpty, markRestored, shopIds } from '../db/copy';
import { photosOnDisk, syncToDisk, THUMB_ENDING, type PhotoStore } from '../db/photoStore';
import { DATABASE_FILE, PHOTO_FOLDER, withStorage, withStoredData, type StoragePlace } from '../db/storage';
import { OperatorError } from '../operatorError';

// A backup is a data folder on SQLite, whichever database it came from, so either kind can be restored from it.

/** Written last, so that a backup that was cut short is never taken for a whole one. */
const MANIFEST = 'backup.json';

export interface Copied {
  shops: number;
  photos: number;
}

async function copyPhotos(shops: string[], from: PhotoStore, to: PhotoStore): Promise<Copied> {
  let photos = 0;
  for (const shopId of shops) {
    for (const name of await from.names(shopId)) {
      const bytes = await from.read(shopId, name);
      if (bytes) await to.add(shopId, name, bytes);
      if (!name.endsWith(THUMB_ENDING)) photos++;
    }
  }
  return { shops: shops.length, photos };
}

/** Photos never change and are copied after the rows, so the backup has each one that its rows could cite. */
export async function backUp(place: StoragePlace, folder: string): Promise<Copied> {
  if (existsSync(folder) && (await readdir(folder)).length > 0)
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  const copied = await withStoredData(place, (live) =>
    withStorage({ dataDir: folder }, async (backup) => {
      await backup.db.transaction().execute((tx) => copyTables(live.db, tx));
      return copyPhotos(await shopIds(backup.db), live.photos, backup.photos);
    }),
  );
  await writeFile(join(folder, MANIFEST), JSON.stringify({ madeAt: new Date(), ...copied }), { mode: 0o600, flush: true });
  await syncToDisk(folder);
  return copied;
}

/** Never overwrites: the place must hold no data. */
export async function restore(place: StoragePlace, folder: string): Promise<Copied> {
  if (![MANIFEST, DATABASE_FILE].every((name) => existsSync(join(folder, name)))) {
    throw new OperatorError(`${folder} is not a finished backup: it needs ${MANIFEST} and ${DATABASE_FILE}.`);
  }
  return withStorage(place, async (live) => {
    if (!(await isEmpty(live.db))) {
      throw new OperatorError('The database already holds data. Restore into an empty DATA_DIR, or an empty DATABASE_URL.');
    }
    // An older backup is migrated as it is opened, so that is done to a copy.
    const scratch = await mkdtemp(join(place.dataDir, 'restoring-'));
    try {
      await copyFile(join(folder, DATABASE_FILE), join(scratch, DATABASE_FILE));
      await chmod(join(scratch, DATABASE_FILE), 0o600);
      return await withStorage({ dataDir: scratch }, async (backup) => {
        const copied = await copyPhotos(await shopIds(backup.db), photosOnDisk(join(folder, PHOTO_FOLDER)), live.photos);
        await live.db.transaction().execute(async (tx) => {
          await copyTables(backup.db, tx);
          await markRestored(tx, randomUUID());
        });
        return copied;
      });
    } finally {
      await rm(scratch, { recursive: true });
    }
  });
}
