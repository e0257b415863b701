import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';
import { useImportCards } from '@/hooks/import/use-import-cards';
import { useImportDestination } from '@/hooks/import/use-import-destination';
import { useImportPreview } from '@/hooks/import/use-import-preview';
import { suggestDeckName } from '@/lib/import/describe-import';
import type { DailyPace } from '@/lib/import/spread-due-dates';
import type { ParseOptions } from '@/lib/import/types';
import type { ImportRequest } from '@/services/use-cases/import-cards';
import type { ImportInput, PreviewSettings } from '@/services/use-cases/preview-import';

import { ImportFormatPage } from './ImportFormatPage';
import { ImportListPage } from './ImportListPage';
import { ImportPreviewPage, type ImportStep } from './ImportPreviewPage';
import { ImportProblemPage } from './ImportProblemPage';
import { ImportProgressPage } from './ImportProgressPage';
import type { ImportResult } from './ImportResultPage';
import { ImportStepPage } from './ImportStepPage';
import { SkippedRowItem } from './SkippedRowItem';
import { SourceDecksPage } from './SourceDecksPage';

type Props = {
  source: ImportInput;
  initialDeckId: string | undefined;
  options: ParseOptions;
  onChangeOptions: (options: ParseOptions) => void;
  onImported: (result: ImportResult) => void;
  onBack: () => void;
};

/** These options change which deck names are read, so a change clears the selection of decks. */
const DECK_NAME_OPTIONS = [
  'encoding',
  'separator',
  'rowSeparator',
  'hasQuoting',
  'hasHeaderRow',
] as const;

/** Chooses the page for each state between picking a source and the saved import. */
export function ImportSteps({
  source,
  initialDeckId,
  options,
  onChangeOptions,
  onImported,
  onBack,
}: Props): ReactNode {
  const [step, setStep] = useState<ImportStep>('preview');
  const [deckNames, setDeckNames] = useState<PreviewSettings['deckNames']>();
  const [pace, setPace] = useState<DailyPace>('all');
  const [previewOpenedAt, setPreviewOpenedAt] = useState(() => performance.now());
  const destination = useImportDestination(initialDeckId);
  const deckId = destination.deck?.id ?? null;
  const { query, progress } = useImportPreview(source, { options, deckNames, deckId });
  const saving = useImportCards(handleImported);

  const fileName = typeof source === 'string' ? undefined : source.name;
  const outcome = query.data;
  const sourceDecks = outcome?.preview?.sourceDecks ?? [];
  const selectedDeckNames = deckNames ?? sourceDecks.map(({ name }) => name);
  const newDeckName = destination.name ?? suggestDeckName(selectedDeckNames, fileName);

  function showPreview(): void {
    setPreviewOpenedAt(performance.now());
    setStep('preview');
  }

  function handleImport(request: ImportRequest): void {
    // Import appears where the previous page's button was, so a double tap would skip the preview.
    if (performance.now() - previewOpenedAt >= DOUBLE_TAP_INTERVAL_MS) saving.startImport(request);
  }

  function handleOptions(newOptions: ParseOptions): void {
    if (DECK_NAME_OPTIONS.some((name) => newOptions[name] !== options[name]))
      setDeckNames(undefined);
    onChangeOptions(newOptions);
  }

  function handleImported(
    importedDeckId: string,
    { cards, pace: importedPace }: ImportRequest,
  ): void {
    onImported({
      deckId: importedDeckId,
      deckName: destination.deck?.name ?? newDeckName.trim(),
      cardCount: cards.length,
      skippedCount: outcome?.preview?.skippedRows.length ?? 0,
      pace: importedPace,
      hasOtherDecks: selectedDeckNames.length < sourceDecks.length,
    });
  }

  if (saving.progress !== null) {
    return (
      <ImportProgressPage
        title="Adding your cards"
        progress={saving.progress}
        onCancel={saving.cancelImport}
      />
    );
  }
  if (progress !== null && !outcome?.preview && step === 'preview') {
    return <ImportProgressPage title="Reading your cards" progress={progress} onCancel={onBack} />;
  }
  if (!outcome && !query.isError) return <ImportStepPage onBack={onBack}>{null}</ImportStepPage>;

  const needsSeparator = outcome?.problem?.code === 'unknown_separator';
  if (outcome && (step === 'format' || needsSeparator)) {
    return (
      <ImportFormatPage
        outcome={outcome}
        options={options}
        isBusy={progress !== null}
        onChange={(newOptions) => {
          setStep('format');
          handleOptions(newOptions);
        }}
        onDone={showPreview}
        onBack={needsSeparator ? onBack : showPreview}
      />
    );
  }
  if (!outcome?.preview) {
    return (
      <ImportProblemPage
        outcome={outcome}
        onChange={(changes) => handleOptions({ ...options, ...changes })}
        onBack={onBack}
      />
    );
  }

  const { preview } = outcome;
  if (step === 'decks' || (sourceDecks.length > 1 && deckNames === undefined)) {
    return (
      <SourceDecksPage
        sourceDecks={sourceDecks}
        initialNames={selectedDeckNames}
        onSubmit={(names) => {
          setDeckNames(names);
          showPreview();
        }}
        onBack={deckNames ? showPreview : onBack}
      />
    );
  }
  if (step === 'cards') {
    return (
      <ImportListPage
        title="Cards to import"
        items={preview.cards}
        renderItem={({ front, back }) => <ListRow title={front} subtitle={back} />}
        onBack={showPreview}
      />
    );
  }
  if (step === 'skipped') {
    return (
      <ImportListPage
        title="Skipped rows"
        items={preview.skippedRows}
        renderItem={(row) => <SkippedRowItem row={row} />}
        onBack={showPreview}
      />
    );
  }
  return (
    <ImportPreviewPage
      sourceName={typeof source === 'string' ? 'Pasted text' : (fileName ?? 'Your file')}
      preview={preview}
      selectedDeckCount={selectedDeckNames.length}
      destination={destination}
      newDeckName={newDeckName}
      pace={pace}
      isBusy={query.isFetching}
      onChangePace={setPace}
      onJoinExtraLines={() => handleOptions({ ...options, joinsExtraLines: true })}
      onOpenStep={setStep}
      onImport={handleImport}
      onBack={onBack}
    />
  );
}
