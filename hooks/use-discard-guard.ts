import { useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmation } from '@/components/ui/ConfirmationProvider';

import { type CloseScreen, useCloseScreen } from './use-close-screen';
import { useScreenMutationKey } from './use-data-mutation';

/**
 * Asks before a back action discards a form's unsaved changes.
 * Returns a function to call after saving, which closes the screen without the question.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): CloseScreen {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const mutationKey = useScreenMutationKey();
  const requestConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isReleasedRef.current) return navigation.dispatch(data.action);
    // A pending write decides whether the changes are unsaved, so the form stays until it settles.
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return function closeForm(navigate) {
    isReleasedRef.current = true;
    closeScreen(navigate);
  };
}
