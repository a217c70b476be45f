import { createContext, useContext } from 'react';

import type { UserRead } from '@/api/generated';

/** A context, unlike a selector, never hands a mounted screen the missing user of an ended session. */
export const CurrentUserContext = createContext<UserRead | null>(null);

export function useCurrentUser(): UserRead {
  const user = useContext(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser requires a CurrentUserContext provider');
  }
  return user;
}
