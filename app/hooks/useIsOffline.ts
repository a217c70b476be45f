import { selectIsOffline } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';

/** True when the device has no network or the server is unreachable. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
