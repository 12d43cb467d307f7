import { may, type Permission } from '@quotation/domain/permissions';
import { useSession } from './useSession';

export function useMay(permission: Permission): boolean {
  return may(useSession().account?.role ?? null, permission);
}
