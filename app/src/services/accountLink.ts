import { invalid } from '@quotation/domain/errors';

export type LinkPurpose = 'invite' | 'reset';

const LINK = /((?:https?:\/\/)?[\w.:[\]/~%-]+?)\/app\/(invite|reset)\/?#token=([\w-]+)/i;
const NOUNS: Record<LinkPurpose, string> = { invite: 'an invite link', reset: 'a password reset link' };

/** Finds the link in whatever was pasted, such as the whole message that it came in. */
export function findAccountLink(pasted: string): { serverUrl: string; purpose: LinkPurpose; token: string } | null {
  const [, serverUrl, purpose, token] = LINK.exec(pasted.slice(0, 2000)) ?? [];
  return serverUrl && purpose && token ? { serverUrl, purpose: purpose.toLowerCase() as LinkPurpose, token } : null;
}

/** Throws a RuleError on `token`. */
export function linkToken(pasted: string, wanted: LinkPurpose): string {
  const link = findAccountLink(pasted);
  if (!link) throw invalid('token', `Paste the whole link. It has /app/${wanted}#token= in it`);
  if (link.purpose !== wanted) throw invalid('token', `This is ${NOUNS[link.purpose]}, not ${NOUNS[wanted]}`);
  return link.token;
}
