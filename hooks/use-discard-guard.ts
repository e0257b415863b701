import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmation } from '@/components/ui/ConfirmationProvider';

/**
 * Asks before a back action discards a form's unsaved changes.
 * Returns a function to call after saving, which lets the screen close without the question.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isReleasedRef.current) return navigation.dispatch(data.action);
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    // A save that ended during the question has already closed the screen.
    if (isConfirmed && !isReleasedRef.current) navigation.dispatch(data.action);
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
