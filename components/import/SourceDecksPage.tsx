import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { formatSourceDeckName } from '@/lib/import/describe-import';
import type { SourceDeck } from '@/lib/import/select-cards';
import { formatCount } from '@/lib/text/format-count';

import { ImportListPage } from './ImportListPage';

type DeckName = SourceDeck['name'];

type Props = {
  sourceDecks: SourceDeck[];
  initialNames: DeckName[];
  onSubmit: (names: DeckName[]) => void;
  onBack: () => void;
};

export function SourceDecksPage({ sourceDecks, initialNames, onSubmit, onBack }: Props): ReactNode {
  const [selectedNames, setSelectedNames] = useState(new Set(initialNames));
  const selectedCount = selectedNames.size;

  function toggleDeck(name: DeckName): void {
    const names = new Set(selectedNames);
    if (!names.delete(name)) names.add(name);
    setSelectedNames(names);
  }

  function toggleAllDecks(isOn: boolean): void {
    setSelectedNames(new Set(isOn ? sourceDecks.map(({ name }) => name) : []));
  }

  return (
    <ImportListPage
      title="Decks to import"
      items={sourceDecks}
      onBack={onBack}
      header={
        <>
          <AppText variant="paragraph" color="textSecondary">
            {`These cards come from ${formatCount(sourceDecks.length, 'deck')}. Pick one, or merge several into one deck.`}
          </AppText>
          <RowGroup>
            <ToggleRow
              title="All decks"
              isOn={selectedCount === sourceDecks.length}
              onChange={toggleAllDecks}
            />
          </RowGroup>
        </>
      }
      renderItem={({ name, cardCount }) => {
        const isSelected = selectedNames.has(name);
        return (
          <ListRow
            role="checkbox"
            title={formatSourceDeckName(name)}
            subtitle={formatCount(cardCount, 'card')}
            isChecked={isSelected}
            trailing={
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'text' : 'textSecondary'}
                size={24}
              />
            }
            onPress={() => toggleDeck(name)}
          />
        );
      }}
      footer={
        <ActionButton
          label={selectedCount > 1 ? `Merge ${formatCount(selectedCount, 'deck')}` : 'Continue'}
          isDisabled={selectedCount === 0}
          onPress={() => onSubmit([...selectedNames])}
        />
      }
    />
  );
}
