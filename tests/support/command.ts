import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { buildServer } from '../../scripts/buildServer';

type Env = Record<string, string | undefined>;

export interface Finished {
  code: number | null;
  output: string;
}

export interface ServerProcess {
  url: string;
  process: ChildProcess;
  finished: Promise<Finished>;
  stop(signal?: NodeJS.Signals): Promise<Finished>;
}

/** The server's command, bundled as it ships and run from outside the checkout. */
export interface Command {
  /** Where the bundle is. It serves the `web` folder there. */
  folder: string;
  /** A new folder that goes when the command is removed. */
  scratch(): string;
  run(args: string[], env?: Env): Promise<Finished>;
  /** `launcher` is a program and its arguments that Node is started through. */
  serve(env?: Env, launcher?: string[]): Promise<ServerProcess>;
  /** Ends what it started, and deletes its folders. */
  remove(): Promise<void>;
}

export async function buildCommand(): Promise<Command> {
  // Beneath node_modules, where the bundle finds its native addons.
  const cache = resolve('node_modules/.cache');
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(join(cache, 'command-'));
  const temporary = mkdtempSync(join(tmpdir(), 'quotation-command-'));
  await buildServer(folder);
  const started: Omit<ServerProcess, 'url'>[] = [];
  const scratch = (): string => mkdtempSync(join(temporary, 'run-'));

  function start(args: string[], env: Env, launcher: string[] = []): Omit<ServerProcess, 'url'> {
    const [program = '', ...rest] = [...launcher, process.execPath, join(folder, 'cli.js'), ...args];
    const child = spawn(program, rest, { cwd: scratch(), env: { PATH: process.env.PATH, PORT: '0', ...env } });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    const finished = once(child, 'close').then(([code]) => ({ code, output }));
    const running = { process: child, finished, stop: (signal?: NodeJS.Signals) => (child.kill(signal), finished) };
    started.push(running);
    return running;
  }

  return {
    folder,
    scratch,
    run: (args, env = {}) => start(args, env).finished,
    serve(env = {}, launcher) {
      const running = start([], env, launcher);
      return new Promise((resolve, reject) => {
        running.finished.then(({ output }) => reject(new Error(`The server did not start: ${output}`)), reject);
        running.process.stdout?.on('data', (text) => {
          const url = /is at (\S+)/.exec(String(text))?.[1];
          if (url) resolve({ ...running, url });
        });
      });
    },
    async remove() {
      await Promise.all(started.map(({ stop }) => stop('SIGKILL')));
      for (const path of [folder, temporary]) rmSync(path, { recursive: true });
    },
  };
}
