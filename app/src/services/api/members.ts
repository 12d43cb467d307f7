import type { InvitedMember, Member } from '@quotation/domain/records/member';
import type { Call } from './client';

/** Members are read from the device's copy, so refresh the store after either call. */
export interface MembersApi {
  invite(input: { id: string; email: string }): Promise<InvitedMember>;
  remove(uid: string): Promise<Member>;
}

export function membersApi(call: Call): MembersApi {
  return {
    invite: (data) => call({ method: 'POST', url: '/members', data }),
    remove: (uid) => call({ method: 'PATCH', url: `/members/${encodeURIComponent(uid)}`, data: { status: 'removed' } }),
  };
}
