import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

interface RefetchableQuery {
  isFetching: boolean;
  refetch: () => unknown;
}

/** Refetches `query` after `boardVersion` changes, once the screen has focus and no request is running. */
export function useRefetchOnBoardChange(
  { isFetching, refetch }: RefetchableQuery,
  boardVersion: number | undefined,
): void {
  const isFocused = useIsFocused();
  const fetchedVersion = useRef(boardVersion);

  useEffect(() => {
    fetchedVersion.current ??= boardVersion;
    if (isFocused && !isFetching && boardVersion !== undefined && boardVersion !== fetchedVersion.current) {
      fetchedVersion.current = boardVersion;
      refetch();
    }
  }, [boardVersion, isFetching, isFocused, refetch]);
}
