import { spawn } from 'node:child_process';

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

/** Runs a shell command with its output showing, and rejects if it fails. */
export function run(command: string, { cwd, env }: { cwd?: string; env?: Record<string, string> } = {}): Promise<void> {
  return new Promise((resolve, reject) => {
    spawn(command, { shell: true, stdio: 'inherit', cwd, env: { ...process.env, ...QUIET_EXPO, ...env } })
      .on('error', reject)
      .on('exit', (code) => (code === 0 ? resolve() : reject(new Error(`Failed: ${command}`))));
  });
}
