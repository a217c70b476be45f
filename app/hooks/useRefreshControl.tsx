import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/config/theme';

/** Returns a list's `refreshControl`. It spins only after a pull, until the result of `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.secondaryText}
      colors={[colors.primaryFill]}
      progressBackgroundColor={colors.surface}
    />
  );
}
