import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { api } from '@/api/generated';
import { useAppDispatch } from '@/store/hooks';

/** A tab stays mounted, so its queries need a reload when the user comes back to it. */
export function useReloadOnReturn(): void {
  const dispatch = useAppDispatch();
  const hasHadFocus = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasHadFocus.current) {
        dispatch(api.util.invalidateTags(['reports', 'report_delivery']));
      }
      hasHadFocus.current = true;
    }, [dispatch]),
  );
}
