import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useStackNavigation } from './useStackNavigation';

export interface LeaveGuard {
  isAsking: boolean;
  confirmLeaving: () => void;
  cancelLeaving: () => void;
  /** Lets the next navigation pass, for use after a save or delete. */
  allowLeaving: () => void;
}

/** Intercepts every way of leaving a screen with unsaved changes, unless `trySave` stores them. */
export function useLeaveGuard(hasChanges: boolean, trySave?: () => Promise<boolean>): LeaveGuard {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);
  const isSavingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    // A second press during the save would otherwise go back twice.
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    const canLeave = isLeavingAllowedRef.current || (await trySave?.());
    isSavingRef.current = false;

    if (canLeave) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    isAsking: blockedAction !== null,
    confirmLeaving() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelLeaving: () => setBlockedAction(null),
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
