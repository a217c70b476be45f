import { navigationRef } from '@/navigation/navigationRef';

export function isHomeFocused(): boolean {
  const routeName: string | undefined = navigationRef.getCurrentRoute()?.name;
  return routeName === 'Home';
}
