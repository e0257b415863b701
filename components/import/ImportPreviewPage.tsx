import Layers from 'lucide-react-native/icons/layers';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { DeckPickerSheet } from '@/components/cards/DeckPickerSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ImportDestination } from '@/hooks/import/use-import-destination';
import { describeDroppedContent, describeFormat } from '@/lib/import/describe-import';
import { type DailyPace, shouldOfferPace } from '@/lib/import/spread-due-dates';
import { formatCount, formatNumber } from '@/lib/text/format-count';
import type { ImportRequest } from '@/services/use-cases/import-cards';
import type { ImportPreview } from '@/services/use-cases/preview-import';

import { DestinationFields } from './DestinationFields';
import { ImportStepPage } from './ImportStepPage';
import { PaceField } from './PaceField';
import { PreviewSummary } from './PreviewSummary';
import { SkippedRowItem } from './SkippedRowItem';

export type ImportStep = 'preview' | 'format' | 'decks' | 'cards' | 'skipped';

type Props = {
  sourceName: string;
  preview: ImportPreview;
  selectedDeckCount: number;
  destination: ImportDestination;
  newDeckName: string;
  pace: DailyPace;
  /** Whether `preview` is about to be replaced. */
  isBusy: boolean;
  onChangePace: (pace: DailyPace) => void;
  onJoinExtraLines: () => void;
  onOpenStep: (step: ImportStep) => void;
  onImport: (request: ImportRequest) => void;
  onBack: () => void;
};

const SHOWN_SKIPPED_ROW_COUNT = 3;

export function ImportPreviewPage({
  sourceName,
  preview,
  selectedDeckCount,
  destination,
  newDeckName,
  pace,
  isBusy,
  onChangePace,
  onJoinExtraLines,
  onOpenStep,
  onImport,
  onBack,
}: Props): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { cards, skippedRows, sourceDecks, extraLineCount } = preview;
  const hasCards = cards.length > 0;
  const offersPace = shouldOfferPace(cards.length);
  const deck =
    destination.kind === 'new'
      ? { name: newDeckName, subjectId: destination.subjectId }
      : destination.deck?.id;

  function handleImport(): void {
    if (deck === undefined) setIsPickerOpen(true);
    else onImport({ cards, deck, pace: offersPace ? pace : 'all' });
  }

  return (
    <ImportStepPage
      title="Preview"
      body="form"
      onBack={onBack}
      footer={
        hasCards ? (
          <ActionButton
            label={
              deck === undefined ? 'Choose a deck' : `Import ${formatCount(cards.length, 'card')}`
            }
            isBusy={isBusy}
            onPress={handleImport}
          />
        ) : (
          <ActionButton label="Try other cards" variant="secondary" onPress={onBack} />
        )
      }
    >
      <PreviewSummary
        sourceName={sourceName}
        preview={preview}
        onShowAll={() => onOpenStep('cards')}
      />
      {extraLineCount > 0 && (
        <Notice
          icon={TriangleAlert}
          iconColor="accent"
          title="Do some answers take several lines?"
          message={`${formatCount(extraLineCount, 'line')} with only one side will be skipped. You can join each to the card above it.`}
        >
          <ActionButton
            label="Join lines"
            variant="secondary"
            isCompact
            onPress={onJoinExtraLines}
          />
        </Notice>
      )}
      <RowGroup footnote={describeDroppedContent(preview)}>
        <ListRow
          icon={SlidersHorizontal}
          title="Format"
          subtitle={describeFormat(preview)}
          onPress={() => onOpenStep('format')}
        />
        {sourceDecks.length > 1 && (
          <ListRow
            icon={Layers}
            title="Decks to import"
            value={`${formatNumber(selectedDeckCount)} of ${formatNumber(sourceDecks.length)}`}
            onPress={() => onOpenStep('decks')}
          />
        )}
      </RowGroup>
      {(hasCards || destination.deck) && (
        <DestinationFields
          destination={destination}
          newDeckName={newDeckName}
          onPickDeck={() => setIsPickerOpen(true)}
        />
      )}
      {offersPace && <PaceField cardCount={cards.length} pace={pace} onChange={onChangePace} />}
      {skippedRows.length > 0 && (
        <RowGroup title="Skipped rows">
          {skippedRows.slice(0, SHOWN_SKIPPED_ROW_COUNT).map((row, index) => (
            <SkippedRowItem key={index} row={row} />
          ))}
          {skippedRows.length > SHOWN_SKIPPED_ROW_COUNT && (
            <ListRow
              title={`See all ${formatNumber(skippedRows.length)}`}
              onPress={() => onOpenStep('skipped')}
            />
          )}
        </RowGroup>
      )}
      <DeckPickerSheet
        isOpen={isPickerOpen}
        selectedId={destination.deck?.id ?? null}
        onSelect={(deckId) => destination.updateChoices({ kind: 'existing', deckId })}
        onClose={() => setIsPickerOpen(false)}
      />
    </ImportStepPage>
  );
}
