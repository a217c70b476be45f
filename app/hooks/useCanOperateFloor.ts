import { OPERATOR_ROLES } from '@/navigation/routeDefinition';

import { useCurrentUser } from './useCurrentUser';

export function useCanOperateFloor(): boolean {
  return OPERATOR_ROLES.includes(useCurrentUser().role);
}
