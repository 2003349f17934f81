import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from './useDialogs';

/**
 * Asks before the screen is removed while isDirty. Returns the function that
 * disables the guard once the form is saved.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialogs();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabledRef.current = true;
  };
}
