import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import type { AppOptions } from '../app';
import type { StoragePlace } from '../db/storage';
import { isLoopback } from '../loopback';
import { OperatorError } from '../operatorError';

type Env = Record<string, string | undefined>;

export interface Settings extends StoragePlace, Pick<AppOptions, 'publicUrl' | 'mail' | 'tls' | 'trustProxy' | 'callsPerMinute'> {
  port: number;
  host: string;
}

/** A blank setting is the same as none. */
function setting(env: Env, name: string): string | undefined {
  return env[name]?.trim() || undefined;
}

function wholeNumber(env: Env, name: string, min: number, max: number): number | undefined {
  const text = setting(env, name);
  if (text === undefined) return undefined;
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new OperatorError(`${name} must be a whole number from ${min} to ${max}, and it is "${text}".`);
}

/** The message leaves the value out, since it may hold a password. */
function address(env: Env, name: string, ...schemes: string[]): string | undefined {
  const text = setting(env, name);
  if (text === undefined || (URL.canParse(text) && schemes.some((scheme) => text.toLowerCase().startsWith(scheme)))) return text;
  throw new OperatorError(`${name} must be an address that starts with ${schemes.join(' or ')}`);
}

function publicUrlOf(env: Env): string | undefined {
  const text = address(env, 'PUBLIC_URL', 'https://', 'http://');
  if (!text) return undefined;
  const { protocol, hostname, origin, href } = new URL(text);
  if (protocol === 'http:' && !isLoopback(hostname))
    throw new OperatorError('PUBLIC_URL must start with https://, since its links open accounts.');
  if (href !== `${origin}/`) throw new OperatorError(`PUBLIC_URL must have no path: ${origin}`);
  return origin;
}

function tlsOf(env: Env): Settings['tls'] {
  const [certFile, keyFile] = [setting(env, 'TLS_CERT'), setting(env, 'TLS_KEY')];
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile) throw new OperatorError('TLS_CERT and TLS_KEY must be set together.');
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new OperatorError(`TLS_CERT and TLS_KEY must name a PEM certificate and its key: ${(error as Error).message}`);
  }
}

function trustProxyOf(env: Env): Settings['trustProxy'] {
  const text = setting(env, 'TRUST_PROXY')?.toLowerCase();
  if (!text || ['false', '0'].includes(text)) return undefined;
  // Only the nearest hop is believed: what lies before it in X-Forwarded-For is the client's own claim.
  if (['true', '1'].includes(text)) return (_, hop) => hop === 0;
  const proxies = text.split(/[\s,]+/);
  if (proxies.every((proxy) => proxy === 'loopback' || isIP(proxy.replace(/\/\d+$/, '')))) return proxies;
  throw new OperatorError(`TRUST_PROXY must be true, or the proxy's addresses such as 10.0.0.0/8, and it is "${text}".`);
}

function mailOf(env: Env): Settings['mail'] {
  const [smtpUrl, from] = [address(env, 'SMTP_URL', 'smtp://', 'smtps://'), setting(env, 'MAIL_FROM')];
  if (!smtpUrl) return undefined;
  if (!from?.includes('@')) throw new OperatorError('SMTP_URL needs MAIL_FROM, the e-mail address that mail is sent from.');
  return { smtpUrl, from };
}

export function placeOf(env: Env): StoragePlace {
  return {
    dataDir: resolve(setting(env, 'DATA_DIR') ?? 'data'),
    databaseUrl: address(env, 'DATABASE_URL', 'postgres://', 'postgresql://'),
  };
}

export function settingsOf(env: Env): Settings {
  const settings = {
    ...placeOf(env),
    port: wholeNumber(env, 'PORT', 0, 65_535) ?? 3000,
    host: setting(env, 'HOST') ?? '127.0.0.1',
    publicUrl: publicUrlOf(env),
    mail: mailOf(env),
    tls: tlsOf(env),
    trustProxy: trustProxyOf(env),
    callsPerMinute: wholeNumber(env, 'RATE_LIMIT_PER_MINUTE', 1, 1e9),
  };
  if (!isLoopback(settings.host) && !settings.tls && !settings.trustProxy) {
    throw new OperatorError(
      `HOST=${settings.host} would send passwords and customers' details over the network unencrypted. ` +
        'Set TLS_CERT and TLS_KEY, or TRUST_PROXY if a TLS proxy is in front.',
    );
  }
  return settings;
}
