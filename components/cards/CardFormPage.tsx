import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { type EditableCard, useCardForm } from '@/hooks/cards/use-card-form';
import { useDecks } from '@/hooks/cards/use-decks';
import { useDeleteCard } from '@/hooks/cards/use-delete-card';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { type CardSides, MAX_CARD_SIDE_LENGTH } from '@/lib/cards/card';

import { DeckPickerSheet } from './DeckPickerSheet';
import { DeckTile } from './DeckTile';

type Props = { card: EditableCard };

// Captures the first 80 code points of a text that has more.
const LONG_TEXT_PATTERN = /^([^]{80})[^]+/u;

export function CardFormPage({ card }: Props): ReactNode {
  const { fields, errors, duplicate, hasChanges, updateFields, submitForm } = useCardForm(card);
  const closeForm = useDiscardGuard(hasChanges);
  const deck = useDecks().data?.find(({ id }) => id === fields.deckId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const frontRef = useRef<TextInput>(null);
  const backRef = useRef<TextInput>(null);
  const cardId = card.id;
  const isNew = cardId === undefined;

  function focusSide(side: keyof CardSides): void {
    (side === 'front' ? frontRef : backRef).current?.focus();
  }

  function handleSave(onSaved: () => void): void {
    const invalidSide = submitForm(onSaved);
    // Focus scrolls to the field, whose error can be behind the keyboard or below a long front.
    if (invalidSide) focusSide(invalidSide);
  }

  const deleteCard = useDeleteCard(closeForm);
  const sideProps = { multiline: true, characterLimit: MAX_CARD_SIDE_LENGTH, style: styles.side };

  return (
    <Page
      variant="modal"
      body="form"
      title={isNew ? 'New card' : 'Edit card'}
      actions={
        !isNew && <IconButton icon={Trash} label="Delete card" onPress={() => deleteCard(cardId)} />
      }
      footer={
        <View style={styles.buttons}>
          {isNew && (
            <ActionButton
              label="Save and add another"
              variant="secondary"
              onPress={() => handleSave(() => focusSide('front'))}
              style={styles.wideButton}
            />
          )}
          <ActionButton label="Save" onPress={() => handleSave(closeForm)} style={styles.button} />
        </View>
      }
    >
      <TextField
        {...sideProps}
        ref={frontRef}
        label="Front"
        placeholder="A question or a prompt"
        autoFocus={isNew}
        value={fields.front}
        error={errors.front}
        onChangeText={(front) => updateFields({ front })}
      />
      {duplicate && (
        <Notice
          icon={Copy}
          title="This deck already has that front"
          message={`Its back is: ${duplicate.back.replace(LONG_TEXT_PATTERN, '$1…')}`}
        />
      )}
      <TextField
        {...sideProps}
        ref={backRef}
        label="Back"
        placeholder="The answer"
        value={fields.back}
        error={errors.back}
        onChangeText={(back) => updateFields({ back })}
      />
      <RowGroup>
        {isNew && (
          <ToggleRow
            icon={ArrowLeftRight}
            title="Also add the reverse"
            isOn={fields.addsReverse}
            onChange={(addsReverse) => updateFields({ addsReverse })}
          />
        )}
        <ListRow
          title={isNew ? 'Deck' : 'Move to deck'}
          value={deck?.name}
          leading={<DeckTile deck={deck} size={28} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <DeckPickerSheet
        isOpen={isPickerOpen}
        selectedId={fields.deckId}
        onSelect={(deckId) => updateFields({ deckId })}
        onClose={() => setIsPickerOpen(false)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  // Low enough that both sides fit above the keyboard.
  side: { minHeight: 88 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flexGrow: 1 },
  wideButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
});
