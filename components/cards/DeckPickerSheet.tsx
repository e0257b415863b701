import type { ReactNode } from 'react';

import { OptionRow } from '@/components/ui/OptionRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDecks } from '@/hooks/cards/use-decks';

import { DeckTile } from './DeckTile';

type Props = {
  title?: string;
  isOpen: boolean;
  selectedId: string | null;
  onSelect: (deckId: string) => void;
  onClose: () => void;
  /** Shown below the decks, such as a "New deck" button. */
  children?: ReactNode;
};

export function DeckPickerSheet({
  title = 'Deck',
  isOpen,
  selectedId,
  onSelect,
  onClose,
  children,
}: Props): ReactNode {
  const decksQuery = useDecks();

  function handleSelect(deckId: string): void {
    onSelect(deckId);
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <QueryContent query={decksQuery}>
        {(decks) =>
          decks.length > 0 && (
            <RowGroup>
              {decks.map((deck) => (
                <OptionRow
                  key={deck.id}
                  title={deck.name}
                  subtitle={deck.subject?.name}
                  leading={<DeckTile deck={deck} size={36} />}
                  isSelected={deck.id === selectedId}
                  onPress={() => handleSelect(deck.id)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      {children}
    </Sheet>
  );
}
