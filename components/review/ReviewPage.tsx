import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimerCountdownChip } from '@/components/timer/TimerCountdownChip';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatNumber } from '@/lib/text/format-count';

import { AnswerButton, type AnswerOption } from './AnswerButton';
import { ReviewCard, type ReviewCardProps } from './ReviewCard';
import { useAnswerReveal } from './use-answer-reveal';

type ReviewTurn = ReviewCardProps & {
  card: { id: string };
  answers: AnswerOption[];
  answeredCount: number;
  /** Includes `card`. */
  remainingCount: number;
  /** The colour of the progress bar. */
  tint?: string;
};

type Props = {
  title: string;
  /** Null when no card is left; the page then shows `children`. */
  turn: ReviewTurn | null;
  /** Omit it while there is nothing to undo. */
  onUndo?: () => void;
  children: ReactNode;
};

/** A review of any kind: progress, one card and its answer buttons, then a summary. */
export function ReviewPage({ title, turn, onUndo, children }: Props): ReactNode {
  const turnKey = `${turn?.answeredCount} ${turn?.card.id}`;
  const { isRevealed, revealAnswer, submitAnswer } = useAnswerReveal(turnKey);
  const pageProps = {
    variant: 'modal' as const,
    title,
    actions: (
      <IconButton icon={Undo2} label="Undo" isDisabled={!onUndo} onPress={() => onUndo?.()} />
    ),
  };
  if (turn === null) {
    return (
      <Page {...pageProps}>
        <TimerCountdownChip />
        {children}
      </Page>
    );
  }

  const { answers, answeredCount, remainingCount, tint, ...cardProps } = turn;
  const buttons = isRevealed ? (
    answers.map((answer) => (
      <AnswerButton key={answer.label} {...answer} onPress={() => submitAnswer(answer.onPress)} />
    ))
  ) : (
    <AnswerButton key={turnKey} label="Show answer" tone="primary" onPress={revealAnswer} />
  );

  return (
    <Page {...pageProps} body="fixed" footer={<View style={styles.buttons}>{buttons}</View>}>
      <View style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar
            label="Review progress"
            progress={answeredCount / (answeredCount + remainingCount)}
            tint={tint}
          />
        </View>
        <AppText variant="caption" color="textSecondary" isTabular>
          {formatNumber(remainingCount)} left
        </AppText>
        <TimerCountdownChip />
      </View>
      <ReviewCard
        key={turnKey}
        {...cardProps}
        isRevealed={isRevealed}
        hasNextCard={remainingCount > 1}
        onReveal={revealAnswer}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  bar: { flex: 1 },
  buttons: { flexDirection: 'row', gap: 8 },
});
