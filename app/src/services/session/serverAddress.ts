import { invalid } from '@quotation/domain/errors';

const ADDRESS = /^(?:([a-z]+):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(?::(\d{1,5}))?(\/[^\s?#]*)?(?:[?#].*)?$/i;
/** Addresses that a development server has, which serves no TLS. */
const NEARBY = /^(localhost$|127\.|10\.|192\.168\.|\[::1\]$)/;

/**
 * One spelling for each server, since the device's data is kept under it. Takes what people type or paste: no scheme, a
 * trailing slash, or any link into the web app. Throws a RuleError on `serverUrl`.
 */
export function serverAddress(typed: string, allowHttp: boolean): string {
  if (!typed.trim()) throw invalid('serverUrl', "Enter your shop's server address");
  const [, typedScheme, typedHost, port, path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  const host = typedHost?.toLowerCase() ?? '';
  const scheme = typedScheme?.toLowerCase() ?? (allowHttp && NEARBY.test(host) ? 'http' : 'https');
  if (!host || !['http', 'https'].includes(scheme) || Number(port) > 65_535) {
    throw invalid('serverUrl', 'The server address should look like shop.example.com');
  }
  if (scheme === 'http' && !allowHttp) {
    throw invalid('serverUrl', 'The server address must start with https://, so that your data travels encrypted');
  }
  const shownPort = !port || port === (scheme === 'https' ? '443' : '80') ? '' : `:${port}`;
  return `${scheme}://${host}${shownPort}${path.replace(/\/app(\/.*)?$/i, '').replace(/\/+$/, '')}`;
}
