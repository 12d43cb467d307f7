import { randomUUID } from 'node:crypto';
import { link, mkdir, open, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { codeOf } from './failures';

/** Ends the name of a photo's thumbnail, in place of `.jpg`. */
export const THUMB_ENDING = '.thumb.jpg';

export interface PhotoStore {
  names(shopId: string): Promise<string[]>;
  read(shopId: string, name: string): Promise<Buffer | undefined>;
  /** Resolves once the bytes are on disk. A name that is taken keeps what it has. */
  add(shopId: string, name: string, bytes: Buffer): Promise<void>;
  eraseShop(shopId: string): Promise<void>;
}

export async function syncToDisk(path: string): Promise<void> {
  // Windows cannot sync through a read-only handle, or a folder at all.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

function ignoring(code: string): (error: unknown) => undefined {
  return (error) => {
    if (codeOf(error) !== code) throw error;
  };
}

export function photosOnDisk(root: string): PhotoStore {
  return {
    async names(shopId) {
      const files = await readdir(join(root, shopId)).catch(ignoring('ENOENT'));
      return files?.filter((name) => name.endsWith('.jpg')) ?? [];
    },
    read: (shopId, name) => readFile(join(root, shopId, name)).catch(ignoring('ENOENT')),
    async add(shopId, name, bytes) {
      const folder = join(root, shopId);
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await Promise.all([root, dirname(root)].map(syncToDisk));
      // A photo appears under its name whole or not at all, and a link never replaces a file.
      const partial = join(folder, `${randomUUID()}.partial`);
      try {
        await writeFile(partial, bytes, { mode: 0o600, flush: true });
        await link(partial, join(folder, name)).catch(ignoring('EEXIST'));
      } finally {
        await rm(partial, { force: true });
      }
      await syncToDisk(folder);
    },
    eraseShop: (shopId) => rm(join(root, shopId), { recursive: true, force: true }),
  };
}
