import type { Role } from '@quotation/domain/permissions';

export const ROLE_TITLES: Record<Role, string> = { owner: 'Owner', sales: 'Salesperson' };
