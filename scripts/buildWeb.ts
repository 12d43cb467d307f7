// Builds the web app into dist/web, or into WEB_DIR.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { buildServiceWorker } from './buildServiceWorker';
import { run } from './run';

const COMPRESSIBLE = /\.(js|html|css|json|ttf|wasm)$/;

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

const webDir = resolve(process.env.WEB_DIR ?? 'dist/web');
await run(`npx expo export --platform web --output-dir "${webDir}"`, { cwd: 'app', env: { WEB_BASE_URL: '/app' } });
await buildServiceWorker(webDir);
const files = await readdir(webDir, { recursive: true });
await Promise.all(files.filter((file) => COMPRESSIBLE.test(file)).map((file) => precompress(join(webDir, file))));
