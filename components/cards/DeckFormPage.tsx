import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { SubjectField } from '@/components/subjects/SubjectField';
import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import { TextField } from '@/components/ui/TextField';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { type DeckFields, validateDeckName } from '@/lib/cards/deck';
import { MAX_TITLE_LENGTH } from '@/lib/text/validate-text';
import { saveDeck } from '@/services/use-cases/decks';

type Props = { deck?: DeckFields & { id: string } };

const EMPTY_FIELDS: DeckFields = { name: '', subjectId: null };

export function DeckFormPage({ deck }: Props): ReactNode {
  const [changes, setChanges] = useState<Partial<DeckFields>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const savedFields = deck ?? EMPTY_FIELDS;
  const { name, subjectId } = { ...savedFields, ...changes };
  const nameError = validateDeckName(name);
  const closeForm = useDiscardGuard(
    name !== savedFields.name || subjectId !== savedFields.subjectId,
  );
  const saveMutation = useDataMutation(saveDeck, {
    failureMessage: 'Couldn’t save the deck.',
    onSuccess: (id) => {
      if (deck) closeForm();
      else closeForm(() => router.replace({ pathname: '/decks/[id]', params: { id } }));
    },
  });

  function handleSave(): void {
    setWasSubmitted(true);
    if (nameError === null) saveMutation.mutate({ id: deck?.id, name, subjectId });
  }

  return (
    <Page
      variant="modal"
      body="form"
      title={deck ? 'Edit deck' : 'New deck'}
      footer={<ActionButton label="Save deck" onPress={handleSave} />}
    >
      <TextField
        label="Name"
        placeholder="e.g. Reaction mechanisms"
        autoFocus={!deck}
        returnKeyType="done"
        value={name}
        characterLimit={MAX_TITLE_LENGTH}
        error={wasSubmitted || name.trim() !== '' ? nameError : null}
        onChangeText={(text) => setChanges((current) => ({ ...current, name: text }))}
      />
      <SubjectField
        subjectId={subjectId}
        footnote="The deck takes its subject’s colour, and its due cards show on Focus while you study that subject."
        onChange={(id) => setChanges((current) => ({ ...current, subjectId: id }))}
      />
    </Page>
  );
}
