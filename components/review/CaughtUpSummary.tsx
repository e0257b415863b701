import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { AddCardsButton } from '@/components/cards/AddCardsButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { goBack } from '@/components/ui/navigation';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/context/ServicesContext';
import { useColors } from '@/context/ThemeContext';
import { useToday } from '@/hooks/use-time';
import { formatDueTime } from '@/lib/cards/format-due';
import { type ReviewSession, summarizeReview } from '@/lib/cards/review-session';
import { formatCount, formatNumber } from '@/lib/text/format-count';

import { ReviewedCardRow } from './ReviewedCardRow';

type Props = { session: ReviewSession; onReviewLaterCards: () => void };

const MAX_LISTED_CARD_COUNT = 20;

export function CaughtUpSummary({ session, onReviewLaterCards }: Props): ReactNode {
  const { locale } = useServices();
  const colors = useColors();
  const today = useToday();
  const { nextDueAt, laterTodayCount } = session;
  const { latestEntries, rememberedCount, missedCount } = summarizeReview(session.history);
  const unlistedCount = latestEntries.length - MAX_LISTED_CARD_COUNT;
  const hasAnswers = latestEntries.length > 0;
  const isEmpty = nextDueAt === null;
  const figures = [
    { value: formatNumber(latestEntries.length), label: 'reviewed' },
    { value: formatNumber(rememberedCount), label: 'remembered' },
    { value: formatNumber(missedCount), label: 'missed' },
  ];

  return (
    <>
      <EmptyState
        picture={<IconTile icon={Check} tint={colors.success} size={80} />}
        title="All caught up"
        message={
          isEmpty
            ? 'There are no cards here yet.'
            : `Your next card is due ${formatDueTime(nextDueAt, today, locale.uses24HourClock())}.`
        }
        figures={hasAnswers ? figures : undefined}
      >
        {isEmpty && <AddCardsButton deckId={session.scope.deckId} />}
        <ActionButton label="Done" variant={isEmpty ? 'secondary' : 'primary'} onPress={goBack} />
        {laterTodayCount > 0 && (
          <ActionButton
            label={`Review ${formatNumber(laterTodayCount)} due later today`}
            variant="secondary"
            onPress={onReviewLaterCards}
          />
        )}
      </EmptyState>
      {hasAnswers && (
        <RowGroup
          title="Just reviewed"
          footnote={
            unlistedCount > 0 ? `And ${formatCount(unlistedCount, 'earlier card')}.` : undefined
          }
        >
          {latestEntries.slice(0, MAX_LISTED_CARD_COUNT).map((entry) => (
            <ReviewedCardRow key={entry.card.id} entry={entry} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
