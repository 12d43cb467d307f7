import { isIPv6 } from 'node:net';
import { withStoredData } from '../db/storage';
import { OperatorError } from '../operatorError';
import { resetLinkFor } from '../services/passwordReset';
import type { Settings } from './settings';

export async function operatorResetLink(settings: Settings, email: string): Promise<string> {
  const { tls, host, port, publicUrl = `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}` } = settings;
  const link = await withStoredData(settings, ({ db }) => resetLinkFor(db, email.trim().toLowerCase(), publicUrl, Date.now()));
  if (!link) throw new OperatorError(`No account has the address ${email}.`);
  return link;
}
