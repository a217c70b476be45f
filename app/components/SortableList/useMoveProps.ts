import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import type { MoveActions } from './types';

/** Offers the moves to VoiceOver and TalkBack as custom actions. */
export function useMoveProps(actions: MoveActions): ViewProps {
  const { t } = useTranslation();
  const actionNames = (['moveUp', 'moveDown'] as const).filter((name) => actions[name]);
  return {
    accessibilityActions: actionNames.map((name) => ({ name, label: t(`common.sort.${name}`) })),
    onAccessibilityAction: ({ nativeEvent }) => actions[nativeEvent.actionName as keyof MoveActions]?.(),
  };
}
