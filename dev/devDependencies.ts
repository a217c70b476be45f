import { v4 } from 'uuid';

import type { AppDependencies } from '@/hooks/useAppDependencies';

import { DemoSignIn } from './DemoSignIn';

/** The stand-ins that both development entry points hand to the app. */
export const devDependencies: Omit<AppDependencies, 'apiUrl'> = {
  getPushToken: () => Promise.resolve(`fake-push-token-${v4()}`),
  SignInFooter: DemoSignIn,
};
