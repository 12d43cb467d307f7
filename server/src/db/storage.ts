import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../operatorError';
import type { Engine } from './engine';
import { codeOf } from './failures';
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
  let engine: Engine | undefined;
  try {
    engine = databaseUrl ? openPostgres(databaseUrl) : openSqlite(join(dataDir, DATABASE_FILE));
    await migrate(engine);
  } catch (error) {
    await engine?.close();
    if (error instanceof OperatorError) throw error;
    const where = databaseUrl ? 'the database at DATABASE_URL' : join(dataDir, DATABASE_FILE);
    throw new OperatorError(`Cannot use ${where}: ${(error as Error).message || codeOf(error)}`);
  }
  return { ...engine, photos: photosOnDisk(join(dataDir, PHOTO_FOLDER)) };
}

export async function withStorage<T>(place: StoragePlace, work: (storage: Storage) => Promise<T>): Promise<T> {
  const storage = await openStorage(place);
  return work(storage).finally(() => storage.close());
}

/** For commands that read what a server stored, where a mistyped DATA_DIR must not pass for an empty one. */
export async function withStoredData<T>(place: StoragePlace, work: (storage: Storage) => Promise<T>): Promise<T> {
  const expected = place.databaseUrl ? place.dataDir : join(place.dataDir, DATABASE_FILE);
  if (!existsSync(expected)) throw new OperatorError(`${expected} does not exist. Set DATA_DIR as it is set for the server.`);
  return withStorage(place, work);
}
