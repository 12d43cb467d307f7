export type Role = 'owner' | 'sales';

/** Every member may do whatever this table does not list. */
const ALLOWED = {
  editShop: ['owner'],
  manageStaff: ['owner'],
  viewOthersFigures: ['owner'],
  deleteShop: ['owner'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ALLOWED;

export const NOT_ALLOWED = 'Not allowed for your role';

export function may(role: Role | null, permission: Permission): boolean {
  const roles: readonly (Role | null)[] = ALLOWED[permission];
  return roles.includes(role);
}
