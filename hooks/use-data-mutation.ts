import { type MutationKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRoute } from 'expo-router';
import { useRef } from 'react';

import { openPaywall } from '@/components/ui/navigation';
import { displayToast, type ToastContent } from '@/components/ui/toast';
import { useServices } from '@/context/ServicesContext';
import { RuleError } from '@/lib/errors';
import { PremiumRequiredError } from '@/lib/premium/limits';
import type { Services } from '@/services/types';

import { invalidateData } from './query-client';

type DataMutationOptions<Input, Result> = {
  /** Shown when the write fails unexpectedly, such as "Couldn’t save the subject." */
  failureMessage: string;
  /** Labels an action on the failure toast that repeats the call, when no control is left for it. */
  retryLabel?: string;
  /** Runs even if the component has unmounted, so an Undo toast can outlive its screen. */
  onSuccess?: (result: Result, input: Input) => void;
};

export type DataMutation<Input> = {
  /** Ignored while the previous call is still writing. */
  mutate: (input: Input) => void;
  isPending: boolean;
};

/** Tells the user why an action failed: with the Paywall, the rule's message or `failureMessage`. */
export function reportFailure(
  error: unknown,
  failureMessage: string,
  action?: ToastContent['action'],
): void {
  if (error instanceof PremiumRequiredError) {
    openPaywall(error.reason);
  } else if (error instanceof RuleError) {
    displayToast({ message: error.userMessage, isError: true });
  } else {
    console.error(error);
    displayToast({ message: `${failureMessage} Please try again.`, isError: true, action });
  }
}

/** The key of every mutation that the current screen starts. */
export function useScreenMutationKey(): MutationKey {
  return [useRoute().key];
}

/** Runs a use case, reports its failure and refreshes the data on screen. */
export function useDataMutation<Input = void, Result = void>(
  runUseCase: (services: Services, input: Input) => Promise<Result>,
  { failureMessage, retryLabel, onSuccess }: DataMutationOptions<Input, Result>,
): DataMutation<Input> {
  const services = useServices();
  const queryClient = useQueryClient();
  // `isPending` changes only on the next render, which a second tap can precede.
  const isWritingRef = useRef(false);

  const mutation = useMutation({
    mutationKey: useScreenMutationKey(),
    mutationFn: (input: Input) => runUseCase(services, input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error, input): void =>
      reportFailure(
        error,
        failureMessage,
        retryLabel ? { label: retryLabel, onPress: () => startMutation(input) } : undefined,
      ),
    onSettled: () => {
      isWritingRef.current = false;
      return invalidateData(queryClient);
    },
  });

  function startMutation(input: Input): void {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    mutation.mutate(input);
  }

  return { mutate: startMutation, isPending: mutation.isPending };
}
