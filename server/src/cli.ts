#!/usr/bin/env node
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { version } from '../../package.json';
import { backUp, restore, type Copied } from './commands/backup';
import { operatorResetLink } from './commands/resetLink';
import { serve } from './commands/serve';
import { placeOf, settingsOf } from './commands/settings';
import { codeOf } from './db/failures';
import { OperatorError } from './operatorError';

const HELP = `Usage: retail-sales-quotation [command]

Commands:
  serve              Serve the API and the web app. This is the default.
  backup FOLDER      Copy the database and photos into a new folder, also while the server runs.
  restore FOLDER     Load a backup into an empty DATA_DIR, or an empty DATABASE_URL.
  reset-link EMAIL   Print a link with which that user can choose a new password within an hour.
  --help, --version

Settings, from the environment:
  PORT, HOST             3000 and 127.0.0.1. Any other host needs TLS_CERT and TLS_KEY, or TRUST_PROXY.
  TLS_CERT, TLS_KEY      PEM files of the certificate and its key.
  TRUST_PROXY            true, or the addresses of the TLS proxy in front.
  DATA_DIR               The folder for the SQLite file and the photos: ./data
  DATABASE_URL           postgres://… to use PostgreSQL.
  PUBLIC_URL             The address that invitation and reset links start with.
  SMTP_URL, MAIL_FROM    The mail server that sends those links, and their sender.
  RATE_LIMIT_PER_MINUTE  Requests for each user: 3000`;

function counted({ shops, photos }: Copied): string {
  return `shops: ${shops}, photos: ${photos}`;
}

const WITH_ARGUMENT = new Map<string, (argument: string) => Promise<string>>([
  ['backup', async (folder) => `Backed up to ${resolve(folder)} (${counted(await backUp(placeOf(process.env), folder))}).`],
  ['restore', async (folder) => `Restored ${resolve(folder)} (${counted(await restore(placeOf(process.env), folder))}).`],
  ['reset-link', (email) => operatorResetLink(settingsOf(process.env), email)],
]);

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);
  const [name = 'serve', argument, ...extra] = positionals;
  if (name === 'serve' && argument === undefined) return serve(settingsOf(process.env));
  const command = WITH_ARGUMENT.get(name);
  if (!command || !argument || extra.length > 0) throw new OperatorError(`Cannot run "${positionals.join(' ')}".\n\n${HELP}`);
  console.log(await command(argument));
}

main().catch((error: Error) => {
  // An error with a code comes from the system or the database, and its message names the cause.
  console.error(error instanceof OperatorError || codeOf(error) ? error.message : error);
  process.exitCode = 1;
});
