import { useState } from 'react';

import { useDecks } from '@/hooks/cards/use-decks';
import { useIsPremium } from '@/hooks/premium/use-entitlement';
import { canAddDeck } from '@/lib/premium/limits';
import type { DeckWithSubject } from '@/services/storage/queries/decks';

type DestinationChoices = {
  kind: 'new' | 'existing';
  deckId: string;
  name: string;
  subjectId: string | null;
};

export type ImportDestination = Pick<DestinationChoices, 'kind' | 'subjectId'> & {
  /** Undefined while `kind` is `new`, and until the user has chosen a deck. */
  deck: DeckWithSubject | undefined;
  /** The new deck's name; undefined until the user edits the suggested one. */
  name: string | undefined;
  hasDecks: boolean;
  canCreateDeck: boolean;
  updateChoices: (changes: Partial<DestinationChoices>) => void;
};

/** Starts with the deck that the import was opened from, or else with a new deck if one is allowed. */
export function useImportDestination(initialDeckId: string | undefined): ImportDestination {
  const decks = useDecks().data ?? [];
  const canCreateDeck = canAddDeck(useIsPremium(), decks.length);
  const [choices, setChoices] = useState<Partial<DestinationChoices>>({ deckId: initialDeckId });

  const chosenDeck = decks.find(({ id }) => id === choices.deckId);
  const kind = choices.kind ?? (chosenDeck || !canCreateDeck ? 'existing' : 'new');
  return {
    kind,
    deck: kind === 'existing' ? chosenDeck : undefined,
    name: choices.name,
    subjectId: choices.subjectId ?? null,
    hasDecks: decks.length > 0,
    canCreateDeck,
    updateChoices: (changes) => setChoices((previous) => ({ ...previous, ...changes })),
  };
}
