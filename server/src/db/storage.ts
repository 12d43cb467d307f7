import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Engine } from './engine';
import { migrate } from './migrations';
import { photosOnDisk, type PhotoStore } from './photoStore';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export const DATABASE_FILE = 'quotations.sqlite';
export const PHOTO_FOLDER = 'photos';

export interface StoragePlace {
  dataDir: string;
  databaseUrl?: string;
}

/** All that the server keeps. Whoever opens it closes it, so it can outlive an app that was built on it. */
export interface Storage extends Engine {
  photos: PhotoStore;
}

export async function openStorage({ dataDir, databaseUrl }: StoragePlace): Promise<Storage> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const engine = databaseUrl ? openPostgres(databaseUrl) : openSqlite(join(dataDir, DATABASE_FILE));
  try {
    await migrate(engine);
  } catch (error) {
    await engine.close();
    throw error;
  }
  return { ...engine, photos: photosOnDisk(join(dataDir, PHOTO_FOLDER)) };
}
