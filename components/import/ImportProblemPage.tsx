import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { getImportErrorMessage } from '@/lib/import/messages';
import type { ParseOptions } from '@/lib/import/types';
import type { PreviewOutcome } from '@/services/use-cases/preview-import';

import { EncodingSheet } from './EncodingSheet';
import { ImportStepPage } from './ImportStepPage';

type Props = {
  /** Undefined when reading failed unexpectedly. */
  outcome: PreviewOutcome | undefined;
  onChange: (changes: ParseOptions) => void;
  onBack: () => void;
};

const READ_FAILURE_MESSAGE = {
  title: 'Couldn’t read these cards',
  body: 'If the file is in cloud storage, download it to your phone and choose it again.',
};

/** Names what stops an import, with the choices that can resolve it. */
export function ImportProblemPage({ outcome, onChange, onBack }: Props): ReactNode {
  const [isEncodingOpen, setIsEncodingOpen] = useState(false);
  const problem = outcome?.problem;
  const { title, body } = problem ? getImportErrorMessage(problem) : READ_FAILURE_MESSAGE;
  const hasWrongEncoding = problem?.code === 'wrong_encoding';
  const isAmbiguous = problem?.code === 'ambiguous_quotes';
  const hasQuoteProblem = isAmbiguous || problem?.code === 'malformed_quotes';

  return (
    <ImportStepPage title="Import cards" onBack={onBack}>
      <EmptyState icon={TriangleAlert} title={title} message={body}>
        {hasWrongEncoding && (
          <ActionButton label="Choose encoding" onPress={() => setIsEncodingOpen(true)} />
        )}
        {hasQuoteProblem && (
          <ActionButton
            label="Keep quote marks as text"
            onPress={() => onChange({ hasQuoting: false })}
          />
        )}
        {isAmbiguous && (
          <ActionButton
            label="Group into one card"
            variant="secondary"
            onPress={() => onChange({ hasQuoting: true })}
          />
        )}
        <ActionButton
          label="Go back"
          variant={hasWrongEncoding || hasQuoteProblem ? 'plain' : 'primary'}
          onPress={onBack}
        />
      </EmptyState>
      {hasWrongEncoding && outcome?.encodingSample && (
        <EncodingSheet
          isOpen={isEncodingOpen}
          sample={outcome.encodingSample}
          selectedEncoding={problem.encoding}
          onSelect={(encoding) => onChange({ encoding })}
          onClose={() => setIsEncodingOpen(false)}
        />
      )}
    </ImportStepPage>
  );
}
