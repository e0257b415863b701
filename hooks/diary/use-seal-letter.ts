import { useState } from 'react';

import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { displayToast, hideToast } from '@/components/ui/toast';
import { useServices } from '@/context/ServicesContext';
import { useDataMutation } from '@/hooks/use-data-mutation';
import type { LetterDraft } from '@/lib/letters/letter-draft';
import { type LetterErrors, validateLetter } from '@/lib/letters/validate-letter';
import { formatLocalDate } from '@/lib/time/format-time';
import type { LocalDate } from '@/lib/time/local-date';
import { sealLetter } from '@/services/use-cases/letters';

type SealFlow = { errors: LetterErrors; confirmSeal: () => Promise<void> };

export function useSealLetter(
  draft: LetterDraft,
  today: LocalDate,
  onSealed: () => void,
): SealFlow {
  const { haptics } = useServices();
  const requestConfirmation = useConfirmation();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const sealMutation = useDataMutation(sealLetter, {
    failureMessage: 'Couldn’t seal the letter.',
    onSuccess: () => {
      haptics.play('success');
      onSealed();
    },
  });
  const errors = validateLetter(draft, today);

  async function confirmSeal(): Promise<void> {
    const { deliveryDate } = draft;
    const firstError = errors.title ?? errors.body ?? errors.deliveryDate;
    setWasSubmitted(true);
    // A long letter can scroll the invalid field out of view.
    if (firstError !== null) displayToast({ message: firstError, isError: true });
    if (firstError !== null || deliveryDate === null) return;

    hideToast();
    const isConfirmed = await requestConfirmation({
      title: 'Seal this letter?',
      message: `You can’t change it after this, and you can’t read it until ${formatLocalDate(deliveryDate)}.`,
      confirmLabel: 'Seal it',
      cancelLabel: 'Keep writing',
    });
    if (isConfirmed) sealMutation.mutate({ ...draft, deliveryDate });
  }

  function getVisibleError(field: keyof LetterErrors): string | null {
    return wasSubmitted || draft[field]?.trim() ? errors[field] : null;
  }

  return {
    errors: {
      title: getVisibleError('title'),
      body: getVisibleError('body'),
      deliveryDate: getVisibleError('deliveryDate'),
    },
    confirmSeal,
  };
}
