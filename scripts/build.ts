// Builds dist/cli.js and the web app beside it, unless both are up to date.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './buildServer';
import { run } from './run';

const STAMP = 'dist/.built-from';
const FOLDERS = ['domain/src', 'server/src', 'app/src', 'app/assets', 'app/public', 'app/serviceWorker', 'scripts'];
const FILES = ['package-lock.json', 'app/app.config.ts', 'app/index.ts', 'app/metro.config.js'];
const NOT_BUILT = /\.test\.|\.tsbuildinfo$/;

function sourceHash(): string {
  const nested = FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file)),
  );
  const sources = [...FILES, ...nested].filter(
    (file) => !NOT_BUILT.test(file) && statSync(file, { throwIfNoEntry: false })?.isFile(),
  );
  return sources
    .sort()
    .reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha256'))
    .digest('hex');
}

const wanted = sourceHash();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted) {
  rmSync('dist', { recursive: true, force: true });
  console.log('Building the server.');
  await buildServer();
  console.log('Building the web app. This takes a minute or two.');
  await run('npx tsx scripts/buildWeb.ts');
  writeFileSync(STAMP, wanted);
}
