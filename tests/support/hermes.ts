import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const VM = resolve('node_modules/hermes-engine-cli', process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin', 'hermes');

/** Bundles a program, runs it on the phones' JavaScript engine, and parses the JSON that it prints. This VM has no Intl. */
export async function runOnHermes<T>(source: string): Promise<T> {
  const bundle = await build({
    stdin: { contents: source, resolveDir: '.', loader: 'ts' },
    bundle: true,
    write: false,
    target: 'es2017',
  });
  const lowered = await transformAsync(bundle.outputFiles[0]?.text ?? '', {
    filename: 'program.js',
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
  });
  const folder = mkdtempSync(join(tmpdir(), 'quotation-hermes-'));
  try {
    writeFileSync(join(folder, 'program.js'), lowered?.code ?? '');
    return JSON.parse(execFileSync(VM, ['-w', '-O', join(folder, 'program.js')], { encoding: 'utf8' }));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
