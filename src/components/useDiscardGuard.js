import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {useConfirmDiscard} from './sheets/useConfirmDiscard';

/**
 * Asks before the screen is left with unsaved changes, by button or gesture.
 * @returns {() => void} `allowLeaving`; call it after saving, before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
