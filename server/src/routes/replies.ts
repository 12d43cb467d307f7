import type {
  Analytics,
  ChangePage,
  DeletionRequest,
  NewestPage,
  Records,
  ResetAsked,
  Session,
  StoredPhoto,
} from '@quotation/domain/api';
import type { Problem } from '@quotation/domain/errors';
import type { InvitedMember } from '@quotation/domain/records/member';
import { properties } from './replies.json';

/** Every kind of body that the API answers with. replies.json is generated from this type, by replies.test.ts. */
export interface Replies extends Records {
  'deletion-requests': DeletionRequest;
  analytics: Analytics;
  changePage: ChangePage<unknown>;
  newestPage: NewestPage<unknown>;
  health: { status: 'ok' };
  invitedMember: InvitedMember;
  problem: Problem;
  resetAsked: ResetAsked;
  session: Session;
  storedPhoto: StoredPhoto;
}

/** The JSON Schema of a body that is any one of these. It only describes: no reply is checked or rewritten. */
export function shapeOf(...names: [keyof Replies, ...(keyof Replies)[]]): object {
  return names.length > 1 ? { anyOf: names.map((name) => properties[name]) } : properties[names[0]];
}

export function pageOf(item: keyof Replies, ...pages: Parameters<typeof shapeOf>): object {
  return { allOf: [shapeOf(...pages), { type: 'object', properties: { items: { type: 'array', items: shapeOf(item) } } }] };
}
