import { useState } from 'react';

import { displayToast } from '@/components/ui/toast';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { useDataQuery } from '@/hooks/use-data-query';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { type CardSides, validateCardSides } from '@/lib/cards/card';
import { cleanText } from '@/lib/text/validate-text';
import { type CardFields, findCardWithFront } from '@/services/storage/queries/cards';
import { saveCard } from '@/services/use-cases/cards';

/** `id` is omitted for a new card. */
export type EditableCard = CardFields & { id?: string };

type CardFormFields = CardFields & { addsReverse: boolean };

type CardForm = {
  fields: CardFormFields;
  errors: Record<keyof CardSides, string | null>;
  /** Another card of the deck with the same front. */
  duplicate: CardSides | null;
  hasChanges: boolean;
  updateFields: (changes: Partial<CardFormFields>) => void;
  /** Returns the first invalid side, or saves, empties a new card's sides and calls `onSaved`. */
  submitForm: (onSaved: () => void) => keyof CardSides | null;
};

function useDuplicateCard({ id, deckId, front }: EditableCard): CardSides | null {
  const debouncedFront = useDebouncedValue(front);
  const filter = { deckId, front: cleanText(debouncedFront), excludedId: id };
  const { data } = useDataQuery({
    key: ['duplicate-card', filter],
    read: async (connection) =>
      filter.front === '' ? null : findCardWithFront(connection, filter),
  });
  return debouncedFront === front ? (data ?? null) : null;
}

function removePrefix(text: string, prefix: string): string {
  return text.startsWith(prefix) ? text.slice(prefix.length) : text;
}

export function useCardForm(card: EditableCard): CardForm {
  // Only the changes are state: `card` can be a cached value that a read then replaces.
  const [changes, setChanges] = useState<Partial<CardFormFields>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { id, deckId, front, back } = card;
  const fields = { deckId, front, back, addsReverse: false, ...changes };
  const isNew = id === undefined;
  const isMoved = !isNew && fields.deckId !== deckId;
  const errors = validateCardSides(fields);

  function updateFields(newChanges: Partial<CardFormFields>): void {
    setChanges((current) => ({ ...current, ...newChanges }));
  }

  /** Keeps the text that was typed while the write was pending. */
  function removeSavedText(saved: CardSides): void {
    setChanges((current) => ({
      ...current,
      front: removePrefix(current.front ?? '', saved.front),
      back: removePrefix(current.back ?? '', saved.back),
    }));
  }

  const saveMutation = useDataMutation<{ saved: CardFormFields; onSaved: () => void }>(
    (services, { saved }) => saveCard(services, { id, ...saved }),
    {
      failureMessage: 'Couldn’t save the card.',
      onSuccess: (_, { saved, onSaved }) => {
        if (isMoved) displayToast({ message: 'Card moved' });
        if (isNew) {
          displayToast({ message: saved.addsReverse ? '2 cards added' : 'Card added' });
          removeSavedText(saved);
          setWasSubmitted(false);
        }
        onSaved();
      },
    },
  );

  function submitForm(onSaved: () => void): keyof CardSides | null {
    setWasSubmitted(true);
    if (errors.front !== null) return 'front';
    if (errors.back !== null) return 'back';
    saveMutation.mutate({ saved: fields, onSaved });
    return null;
  }

  function getVisibleError(side: keyof CardSides): string | null {
    return wasSubmitted || fields[side].trim() !== '' ? errors[side] : null;
  }

  return {
    fields,
    errors: { front: getVisibleError('front'), back: getVisibleError('back') },
    duplicate: useDuplicateCard({ id, ...fields }),
    hasChanges: fields.front !== front || fields.back !== back || isMoved,
    updateFields,
    submitForm,
  };
}
