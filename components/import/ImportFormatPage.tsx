import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { ROW_SEPARATOR_CHOICES, SIDE_SEPARATOR_CHOICES } from '@/lib/import/describe-import';
import { ENCODING_CHOICES } from '@/lib/import/encodings';
import { getImportErrorMessage } from '@/lib/import/messages';
import type { ParseOptions } from '@/lib/import/types';
import { formatCount } from '@/lib/text/format-count';
import type { PreviewOutcome } from '@/services/use-cases/preview-import';

import { ColumnFields } from './ColumnFields';
import { EncodingSheet } from './EncodingSheet';
import { ImportStepPage } from './ImportStepPage';
import { PreviewCard } from './PreviewCard';
import { SeparatorField } from './SeparatorField';

type Props = {
  outcome: PreviewOutcome;
  /** Only the options that the user changed. */
  options: ParseOptions;
  isBusy: boolean;
  onChange: (options: ParseOptions) => void;
  onDone: () => void;
  onBack: () => void;
};

const TOGGLES = [
  { name: 'hasHeaderRow', title: 'Header row', subtitle: 'The first row names the columns' },
  { name: 'isHtml', title: 'HTML', subtitle: 'Turn tags such as <br> into plain text' },
  { name: 'hasQuoting', title: 'Quoted fields', subtitle: 'Quote marks wrap a side, as in CSV' },
  {
    name: 'joinsExtraLines',
    title: 'Join lines',
    subtitle: 'A line with one side continues a card',
  },
] as const;

const EXCERPT_LINE_COUNT = 3;
const NO_CARDS_MESSAGE = {
  title: 'No new cards with these settings',
  body: 'Check both separators and the columns.',
};

/** Overrides what was detected, below a live preview of the first card. */
export function ImportFormatPage({
  outcome: { preview, problem, encodingSample, excerpt },
  options,
  isBusy,
  onChange,
  onDone,
  onBack,
}: Props): ReactNode {
  const [isEncodingOpen, setIsEncodingOpen] = useState(false);
  const shownOptions = { ...preview?.appliedOptions, ...options };
  const firstCard = preview?.cards[0];
  const message = problem ? getImportErrorMessage(problem) : NO_CARDS_MESSAGE;
  const rowSeparator = shownOptions.rowSeparator ?? '\n';

  function updateOptions(changes: ParseOptions): void {
    onChange({ ...options, ...changes });
  }

  return (
    <ImportStepPage
      title="Format"
      body="form"
      onBack={onBack}
      actions={
        Object.keys(options).length > 0 && (
          <IconButton icon={RotateCcw} label="Reset format" onPress={() => onChange({})} />
        )
      }
      footer={
        <ActionButton
          label={firstCard ? `Preview ${formatCount(preview.cards.length, 'card')}` : 'Preview'}
          isDisabled={preview === null}
          isBusy={isBusy}
          onPress={onDone}
        />
      }
    >
      {firstCard ? (
        <PreviewCard card={firstCard} />
      ) : (
        <>
          <Notice
            icon={TriangleAlert}
            iconColor="accent"
            title={message.title}
            message={message.body}
          />
          <Panel>
            <AppText variant="paragraph" numberOfLines={EXCERPT_LINE_COUNT}>
              {excerpt}
            </AppText>
          </Panel>
        </>
      )}
      <SeparatorField
        title="Between front and back"
        choices={SIDE_SEPARATOR_CHOICES}
        value={shownOptions.separator}
        onChange={(separator) => updateOptions({ separator })}
      />
      <SeparatorField
        title="Between cards"
        choices={ROW_SEPARATOR_CHOICES}
        value={rowSeparator}
        onChange={(value) => updateOptions({ rowSeparator: value })}
      />
      {preview && (
        <ColumnFields
          columns={preview.columns}
          sides={{ ...preview.appliedOptions, ...options }}
          onChange={updateOptions}
        />
      )}
      <RowGroup title="Text">
        {TOGGLES.filter(({ name }) => name !== 'hasQuoting' || rowSeparator === '\n').map(
          ({ name, ...labels }) => (
            <ToggleRow
              key={name}
              {...labels}
              // Without a preview nothing was detected, and only quoting defaults to on.
              isOn={shownOptions[name] ?? name === 'hasQuoting'}
              onChange={(isOn) => updateOptions({ [name]: isOn })}
            />
          ),
        )}
        {encodingSample && (
          <ListRow
            title="Encoding"
            value={ENCODING_CHOICES.find(({ value }) => value === shownOptions.encoding)?.label}
            onPress={() => setIsEncodingOpen(true)}
          />
        )}
      </RowGroup>
      {encodingSample && (
        <EncodingSheet
          isOpen={isEncodingOpen}
          sample={encodingSample}
          selectedEncoding={shownOptions.encoding}
          onSelect={(encoding) => updateOptions({ encoding })}
          onClose={() => setIsEncodingOpen(false)}
        />
      )}
    </ImportStepPage>
  );
}
