import type { AxiosAdapter } from 'axios';
import { createContext, useContext, type ComponentType } from 'react';

import type { LoginRequest } from '@/api/generated';

export interface SignInFooterProps {
  onSignIn: (credentials: LoginRequest) => void;
  disabled: boolean;
}

/** What an entry point hands to the app. */
export interface AppDependencies {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  /** Replaces axios's network adapter. */
  httpAdapter?: AxiosAdapter;
  /** The push token provider. Without one, the app registers no push token. */
  getPushToken?: () => Promise<string>;
  /** Rendered under the sign-in form. */
  SignInFooter?: ComponentType<SignInFooterProps>;
}

export const AppDependenciesContext = createContext<AppDependencies | null>(null);

export function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppDependenciesContext);
  if (!dependencies) {
    throw new Error('useAppDependencies requires an AppDependenciesContext provider');
  }
  return dependencies;
}
