import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { MAX_IMPORT_MEGABYTES } from '@/lib/import/limits';
import type { ImportInput } from '@/services/use-cases/preview-import';

type Props = {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (source: ImportInput) => void;
};

const EXPORT_DIRECTIONS = {
  Quizlet:
    'On the Quizlet website, open a set you made, choose Export from its menu, then Copy text. Paste it above.',
  Anki: 'In Anki, choose File > Export > Notes in Plain Text, then choose that file above. Cloze notes work too.',
  Sheets:
    'In Excel, Google Sheets or Numbers, copy two columns and paste them above, or save the sheet as CSV.',
};

type ProgramName = keyof typeof EXPORT_DIRECTIONS;

const PROGRAM_SEGMENTS = (Object.keys(EXPORT_DIRECTIONS) as ProgramName[]).map((name) => ({
  value: name,
  label: name,
}));

export function ImportSourcePage({ text, onChangeText, onSubmit }: Props): ReactNode {
  const [programName, setProgramName] = useState<ProgramName>('Quizlet');
  const pickMutation = useDataMutation(({ files }) => files.pickFile(), {
    failureMessage: 'Couldn’t open your files.',
    onSuccess: (file) => file && onSubmit(file),
  });

  return (
    <Page
      variant="modal"
      body="form"
      title="Import cards"
      footer={
        <ActionButton
          label="Preview cards"
          isDisabled={text.trim() === ''}
          onPress={() => onSubmit(text)}
        />
      }
    >
      <Panel label="Choose a file" onPress={() => pickMutation.mutate()} style={styles.filePanel}>
        <IconTile icon={FileUp} size={56} />
        <AppText variant="headline" isCentered style={styles.fileTitle}>
          Choose a file
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {`CSV, TSV or text, up to ${MAX_IMPORT_MEGABYTES} MB`}
        </AppText>
      </Panel>
      <TextField
        label="Or paste text"
        placeholder={'el sol - the sun\nla luna - the moon'}
        value={text}
        onChangeText={onChangeText}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
      />

      <SegmentedControl
        label="Coming from"
        isLabelVisible
        segments={PROGRAM_SEGMENTS}
        value={programName}
        onChange={setProgramName}
      />
      <AppText variant="paragraph" color="textSecondary" aria-live="polite">
        {EXPORT_DIRECTIONS[programName]}
      </AppText>
    </Page>
  );
}

const styles = StyleSheet.create({
  filePanel: { alignItems: 'center', paddingVertical: 24, gap: 2 },
  fileTitle: { marginTop: 10 },
  // A fixed height keeps a long paste scrolling inside the field.
  input: { height: 176, fontSize: 15 },
});
