import { OPERATOR_ROLES } from '@/config/roles';

import { useCurrentUser } from './useCurrentUser';

export function useCanOperateFloor(): boolean {
  return OPERATOR_ROLES.includes(useCurrentUser().role);
}
