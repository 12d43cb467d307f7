import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { installPackages } from './systemPackages';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface Postgres {
  url: string;
  /** Stops it and removes its data. */
  stop(): Promise<void>;
  /** Runs `during` while it is down, then starts it again at the same address. */
  interrupt(during: () => Promise<void>): Promise<void>;
}

function findPrograms(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
    : [];
  return [...debian, ...(process.env.PATH ?? '').split(delimiter)].find((folder) => existsSync(join(folder, 'initdb')));
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

/** A real PostgreSQL of its own, on loopback and in a temporary folder. It is installed if the machine has none. */
export async function startPostgres(): Promise<Postgres> {
  if (!findPrograms()) await installPackages(['postgresql']);
  const programs = findPrograms() ?? '';
  const folder = mkdtempSync(join(tmpdir(), 'quotation-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const [port, password] = [await freePort(), randomUUID()];
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });

  async function run(program: string, ...options: string[]): Promise<void> {
    await promisify(execFile)(join(programs, program), ['-D', 'data', ...options], { cwd: folder, ...user });
  }
  const start = (): Promise<void> => run('pg_ctl', 'start', '-w', '-l', 'log', '-o', `-p ${port} -h 127.0.0.1 -k ''`);
  const halt = (): Promise<void> => run('pg_ctl', 'stop', '-w', '-m', 'fast');

  await run('initdb', '-U', 'postgres', '-A', 'password', '--pwfile=password', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    stop: () => halt().finally(() => rmSync(folder, { recursive: true })),
    async interrupt(during) {
      await halt();
      await during().finally(start);
    },
  };
}
