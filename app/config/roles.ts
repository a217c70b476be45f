import type { Role } from '@/api/generated';

export const MANAGER_ROLES: readonly Role[] = ['store_manager', 'regional', 'corporate'];

/** Regional managers read the floor but do not operate it. */
export const OPERATOR_ROLES: readonly Role[] = ['store_manager', 'corporate'];
