import type { Role } from '../permissions';
import type { ShopRecord } from './record';

export interface Member extends ShopRecord {
  /** The same as `id`. Quotations name their authors by it. */
  uid: string;
  role: Role;
  /** Blank once the person has had their data deleted. */
  email: string;
  status: 'invited' | 'active' | 'removed';
}

/** The reply to an invitation, which alone shows the link. */
export interface InvitedMember extends Member {
  inviteToken: string;
  inviteUrl: string;
  /** Whether this link is also being e-mailed. */
  sendsMail: boolean;
}

export function memberName(member: Pick<Member, 'email'> | undefined): string {
  return member?.email || 'Former staff';
}
