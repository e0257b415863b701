import type { ReactNode } from 'react';

import { DeckTile } from '@/components/cards/DeckTile';
import { SubjectField } from '@/components/subjects/SubjectField';
import { ListRow } from '@/components/ui/ListRow';
import { openPaywall } from '@/components/ui/navigation';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { ImportDestination } from '@/hooks/import/use-import-destination';
import { validateDeckName } from '@/lib/cards/deck';
import { MAX_TITLE_LENGTH } from '@/lib/text/validate-text';

type Props = { destination: ImportDestination; newDeckName: string; onPickDeck: () => void };

export function DestinationFields({ destination, newDeckName, onPickDeck }: Props): ReactNode {
  const { kind, deck, subjectId, hasDecks, canCreateDeck, updateChoices } = destination;

  function handleKind(newKind: ImportDestination['kind']): void {
    if (newKind === 'new' && !canCreateDeck) openPaywall('decks');
    else updateChoices({ kind: newKind });
  }

  return (
    <>
      {hasDecks && (
        <SegmentedControl
          label="Add to"
          isLabelVisible
          segments={[
            { value: 'new', label: 'New deck', isLocked: !canCreateDeck },
            { value: 'existing', label: 'Existing deck' },
          ]}
          value={kind}
          onChange={handleKind}
        />
      )}
      {kind === 'new' ? (
        <>
          <TextField
            label="Deck name"
            value={newDeckName}
            characterLimit={MAX_TITLE_LENGTH}
            error={validateDeckName(newDeckName)}
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={(name) => updateChoices({ name })}
          />
          <SubjectField subjectId={subjectId} onChange={(id) => updateChoices({ subjectId: id })} />
        </>
      ) : (
        <RowGroup>
          <ListRow
            title={deck?.name ?? 'No deck chosen'}
            subtitle={deck?.subject?.name}
            leading={<DeckTile deck={deck} size={36} />}
            onPress={onPickDeck}
          />
        </RowGroup>
      )}
    </>
  );
}
