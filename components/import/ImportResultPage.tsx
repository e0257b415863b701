import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Page } from '@/components/ui/Page';
import { useColors } from '@/context/ThemeContext';
import type { DailyPace } from '@/lib/import/spread-due-dates';
import { formatCount, formatNumber } from '@/lib/text/format-count';

export type ImportResult = {
  deckId: string;
  deckName: string;
  cardCount: number;
  skippedCount: number;
  pace: DailyPace;
  /** Whether the source names decks that the user left out. */
  hasOtherDecks: boolean;
};

type Props = { result: ImportResult; onImportMore: () => void };

export function ImportResultPage({ result, onImportMore }: Props): ReactNode {
  const colors = useColors();
  const { deckId, deckName, cardCount, skippedCount, pace, hasOtherDecks } = result;
  const title = `${formatCount(cardCount, 'card')} imported`;
  const figures = [
    { value: formatNumber(pace === 'all' ? cardCount : pace), label: 'due today' },
    ...(pace === 'all' ? [] : [{ value: formatNumber(cardCount - pace), label: 'due later' }]),
    { value: formatNumber(skippedCount), label: 'skipped' },
  ];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Page variant="modal">
      <EmptyState
        picture={<IconTile icon={Check} tint={colors.success} size={80} />}
        title={title}
        message={`Added to “${deckName}”.`}
        figures={figures}
      >
        <ActionButton
          label="Review now"
          onPress={() => router.replace({ pathname: '/review', params: { deckId } })}
        />
        <ActionButton
          label="View deck"
          variant="secondary"
          onPress={() => router.dismissTo(`/decks/${deckId}`)}
        />
        {hasOtherDecks && (
          <ActionButton label="Import another deck" variant="plain" onPress={onImportMore} />
        )}
      </EmptyState>
    </Page>
  );
}
