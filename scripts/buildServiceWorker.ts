import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

const WORKER = 'serviceWorker.js';
const NOT_THE_APP = /^serviceWorker\.js$|^metadata\.json$|\.(br|gz|map)$/;
/** These names change with their content, so the browser may reuse what it has just downloaded for the page. */
const CONTENT_HASHED = /^(_expo\/static|assets)\//;

/** Writes the service worker for the web build in `webDir`. Call it once every other file is in place. */
export async function buildServiceWorker(webDir: string): Promise<void> {
  const paths = (await readdir(webDir, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => relative(webDir, join(entry.parentPath, entry.name)).split(sep).join('/'))
    .filter((path) => !NOT_THE_APP.test(path))
    .sort();
  const files = await Promise.all(
    paths.map(async (path) => {
      const hash = createHash('sha256').update(await readFile(join(webDir, path)));
      return { url: encodeURI(path), revision: CONTENT_HASHED.test(path) ? null : hash.digest('hex').slice(0, 16) };
    }),
  );
  await build({
    entryPoints: [fileURLToPath(new URL('../app/serviceWorker/worker.ts', import.meta.url))],
    outfile: join(webDir, WORKER),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
