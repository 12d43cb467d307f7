import type { InvitedMember, Member } from '@quotation/domain/records/member';
import { useMemo, useState } from 'react';
import { isForbidden } from '@/services/api/ApiError';
import { validate } from '@/services/validation/validate';
import { useApi } from './useApi';
import { useMay } from './useMay';
import { useRows } from './useRows';
import { useShopStore } from './useShopStore';

export interface Staff {
  /** False for a salesperson, and once the server has refused. */
  allowed: boolean;
  /** Those who are active or invited, oldest first, so the owner leads. */
  members: readonly Member[];
  /** Given an invited member's id, it makes another link for them. */
  invite: (id: string, email: string) => Promise<InvitedMember>;
  remove: (member: Member) => Promise<unknown>;
}

export function useStaff(): Staff {
  const api = useApi();
  const store = useShopStore();
  const rows = useRows('members');
  const [refused, setRefused] = useState(false);
  const members = useMemo(
    () => rows.filter(({ status }) => status !== 'removed').sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    [rows],
  );

  async function changing<T>(call: Promise<T>): Promise<T> {
    try {
      return await call;
    } catch (error) {
      if (isForbidden(error)) setRefused(true);
      throw error;
    } finally {
      // Also after a refusal, which often means that the list is out of date.
      void store.refresh();
    }
  }

  return {
    allowed: useMay('manageStaff') && !refused,
    members,
    invite: async (id, email) => changing(api.members.invite(await validate('invite', { id, email }))),
    remove: ({ uid }) => changing(api.members.remove(uid)),
  };
}
