import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import Stamp from 'lucide-react-native/icons/stamp';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useRef } from 'react';
import { Keyboard, StyleSheet, type TextInput, useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { TextField } from '@/components/ui/TextField';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useThemeScheme } from '@/context/ThemeContext';
import { useLetterDraft } from '@/hooks/diary/use-letter-draft';
import { useSealLetter } from '@/hooks/diary/use-seal-letter';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useToday } from '@/hooks/use-time';
import { EMPTY_LETTER_FIELDS, hasLetterText, type LetterDraft } from '@/lib/letters/letter-draft';
import { MAX_BODY_LENGTH } from '@/lib/letters/validate-letter';
import { MAX_TITLE_LENGTH } from '@/lib/text/validate-text';

import { DeliveryDateField } from './DeliveryDateField';
import { PAPER_COLORS } from './stationery-colors';

type Props = { initialDraft: LetterDraft };

// The field fits above the keyboard with its counter; a longer letter scrolls inside it.
const BODY_WINDOW_HEIGHT_SHARE = 0.32;

export function LetterFormPage({ initialDraft }: Props): ReactNode {
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const paperStyle = { backgroundColor: PAPER_COLORS[useThemeScheme()] };
  const bodyHeight = useWindowDimensions().height * BODY_WINDOW_HEIGHT_SHARE;
  const bodyInputRef = useRef<TextInput>(null);
  const { draft, hasSaveFailed, updateDraft } = useLetterDraft(initialDraft);
  const closeForm = useDiscardGuard(hasSaveFailed);
  const { errors, confirmSeal } = useSealLetter(draft, today, () => {
    Keyboard.dismiss();
    closeForm(() =>
      router.replace({ pathname: '/diary/[id]', params: { id: draft.id, sealed: '1' } }),
    );
  });
  const hasText = hasLetterText(draft);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'What you’ve written so far will be gone for good.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) updateDraft(EMPTY_LETTER_FIELDS);
  }

  return (
    <Page
      variant="modal"
      body="form"
      title="New letter"
      actions={
        hasText && <IconButton icon={Eraser} label="Discard draft" onPress={confirmDiscard} />
      }
      footer={<ActionButton label="Seal letter" icon={Stamp} onPress={confirmSeal} />}
    >
      {hasSaveFailed && (
        <Notice
          icon={TriangleAlert}
          iconColor="danger"
          title="Couldn’t save your draft"
          message="Check that your phone has some free storage before you leave this page."
        />
      )}
      <TextField
        label="Title"
        placeholder="e.g. For exam morning"
        value={draft.title}
        onChangeText={(title) => updateDraft({ title })}
        characterLimit={MAX_TITLE_LENGTH}
        error={errors.title}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyInputRef.current?.focus()}
        style={[styles.title, paperStyle]}
      />
      <TextField
        ref={bodyInputRef}
        label="Letter"
        placeholder={
          'Dear future me,\n\nWhat are you working towards? What do you hope has changed?'
        }
        value={draft.body}
        onChangeText={(body) => updateDraft({ body })}
        characterLimit={MAX_BODY_LENGTH}
        error={errors.body}
        multiline
        style={[TEXT_VARIANTS.letter, paperStyle, { height: bodyHeight }]}
      />
      <DeliveryDateField
        value={draft.deliveryDate}
        today={today}
        error={errors.deliveryDate}
        onChange={(deliveryDate) => updateDraft({ deliveryDate })}
      />
      {!hasSaveFailed && (
        <AppText variant="caption" color="textSecondary">
          Your draft is saved as you type.
        </AppText>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: TEXT_VARIANTS.letter.fontFamily, fontSize: 22 },
});
