import { build } from 'esbuild';
import { dependencies } from '../package.json';

/** Bundles the command and its worker. Only the native addons, which are the package's dependencies, stay outside. */
export async function buildServer(outdir: string = 'dist'): Promise<void> {
  await build({
    entryPoints: { cli: 'server/src/cli.ts', readerThread: 'server/src/db/readerThread.js' },
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies),
    // The bundled CommonJS libraries expect these.
    banner: { js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);" },
    define: { __dirname: 'import.meta.dirname' },
    logLevel: 'warning',
  });
}
