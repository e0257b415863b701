import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';

import { openDeckRoute } from './navigation';

type Props = { deckId?: string };

/** For a scope with no cards. Without `deckId` it opens the import, which can create a deck. */
export function AddCardsButton({ deckId }: Props): ReactNode {
  return deckId === undefined ? (
    <ActionButton label="Import cards" onPress={() => openDeckRoute('/import')} />
  ) : (
    <ActionButton label="Add card" onPress={() => openDeckRoute('/card/new', deckId)} />
  );
}
