import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;
// The Hermes VM is not published for Linux on Arm.
const UNRUNNABLE = process.platform === 'linux' && process.arch !== 'x64' ? ['**/hermes.test.ts'] : [];

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('app/src/', import.meta.url)) } },
  test: {
    testTimeout: MINUTE,
    hookTimeout: MINUTE,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{domain,app}/src/**/*.test.ts'], exclude: ['**/*.phone.test.ts'] } },
      // Each file starts a server of its own, so they can share the loaded modules.
      { extends: true, test: { name: 'server', include: ['server/src/**/*.test.ts'], isolate: false } },
      { extends: true, test: { name: 'sync', include: ['tests/sync/**/*.test.ts'], testTimeout: 5 * MINUTE } },
      {
        extends: true,
        test: { name: 'release', include: ['tests/{release,phone}/**/*.test.ts'], exclude: UNRUNNABLE, testTimeout: 5 * MINUTE },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['tests/{acceptance,browser}/**/*.test.ts'],
          testTimeout: 3 * MINUTE,
          expect: { poll: { timeout: 15_000 } },
        },
      },
    ],
  },
});
