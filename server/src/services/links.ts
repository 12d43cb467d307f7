import { DAY_MS } from '@quotation/domain/calendar';
import { RuleError } from '@quotation/domain/errors';
import { findLink, insertLink } from '../db/links';
import type { Db, LinkRow } from '../db/tables';
import type { Backend } from './backend';
import { digest, randomToken } from './secrets';

type Purpose = LinkRow['purpose'];

const LIFE_MS: Record<Purpose, number> = { invite: 7 * DAY_MS, reset: DAY_MS / 24 };

export interface LinkUse {
  token: string;
  password: string;
}

export function spentLink(): RuleError {
  const message = 'This link has expired or has already been used. Ask for a new one';
  return new RuleError('invalid', { code: 'link_spent', message, field: 'token' });
}

/** Gives the link's token, of which only the hash is kept. */
export async function issueLink(db: Db, link: Omit<LinkRow, 'id' | 'expires_at'>, now: number): Promise<string> {
  const token = randomToken();
  await insertLink(db, { ...link, id: digest(token), expires_at: now + LIFE_MS[link.purpose] });
  return token;
}

/** The token goes in the fragment, which a browser sends to no server or log. */
export function linkUrl(publicUrl: string, purpose: Purpose, token: string): string {
  return `${publicUrl}/app/${purpose}#token=${token}`;
}

export async function liveLink(backend: Backend, purpose: Purpose, token: string): Promise<LinkRow> {
  const link = await findLink(backend.db, digest(token), purpose, backend.now());
  if (!link) throw spentLink();
  return link;
}
