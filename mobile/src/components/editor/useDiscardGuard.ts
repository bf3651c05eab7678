import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** While `hasChanges` is true, holds back any exit from the screen until the user confirms it. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && exitAction === null, ({ data }) => setBlockedAction(data.action));

  // The action is dispatched after the render that lifts the guard.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  return {
    isExitBlocked: blockedAction !== null && exitAction === null,
    isLeaving: exitAction !== null,
    confirmExit: () => setExitAction(blockedAction),
    cancelExit: () => setBlockedAction(null),
    /** Dispatches `action` without asking. */
    leave: (action: NavigationAction) => setExitAction(action),
  };
}
