// The whole check: `npm test`. Every step runs, and any failure fails the command.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPostgres } from './postgres';
import { run } from './run';
import { installPackages, onPath } from './systemPackages';

async function findTools(): Promise<void> {
  const missing = [
    ...(process.env.CHROMIUM || onPath('chromium') ? [] : ['chromium']),
    ...(onPath('pdftoppm') ? [] : ['poppler-utils']),
  ];
  if (missing.length > 0) await installPackages(missing);
}

async function testOnPostgres(): Promise<void> {
  const postgres = await startPostgres();
  await run('npx vitest run --project server --maxWorkers=100%', { env: { TEST_DATABASE_URL: postgres.url } }).finally(() =>
    postgres.stop(),
  );
}

/** Catches imports that only the web accepts. Hermes's compiler is not published for Arm. */
async function exportPhoneBundles(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'quotation-bundles-'));
  const bytecode = process.arch === 'x64' ? '' : '--no-bytecode';
  await run(`npx expo export --platform android --platform ios ${bytecode} --output-dir "${folder}"`, { cwd: 'app' }).finally(
    () => rmSync(folder, { recursive: true }),
  );
}

const summary: string[] = [];

async function runInTurn(steps: Record<string, () => Promise<void>>): Promise<void> {
  for (const [name, step] of Object.entries(steps)) {
    console.log(`\n== ${name}`);
    const started = performance.now();
    const outcome = await step().then(
      () => 'ok',
      (error: Error) => {
        console.error(error.message);
        process.exitCode = 1;
        return 'FAILED';
      },
    );
    summary.push(`${outcome.padEnd(7)}${name} (${Math.round((performance.now() - started) / 1000)} s)`);
  }
}

await runInTurn({ Build: () => run('npm run --silent build') });
await Promise.all([
  // These keep only one core busy.
  runInTurn({
    Lint: () => run('npm run --silent lint'),
    Types: () => run('npm run --silent types'),
    'Android and iOS bundles': exportPhoneBundles,
  }),
  runInTurn({
    'Chromium and poppler': findTools,
    'Unit, server, sync and release tests': () =>
      run('npx vitest run --project unit --project server --project sync --project release --maxWorkers=100%'),
    'Server tests on PostgreSQL': testOnPostgres,
    'Phone tests, iOS and Android': () => run('npx jest --maxWorkers=100%', { cwd: 'app' }),
  }),
]);
await runInTurn({ 'Browser tests': () => run('npx vitest run --project browser --maxWorkers=2') });
console.log(`\n${summary.join('\n')}`);
