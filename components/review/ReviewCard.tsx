import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useEffect, useRef } from 'react';
import {
  AccessibilityInfo,
  type LayoutChangeEvent,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { CardSides } from '@/lib/cards/card';

export type ReviewCardProps = {
  card: CardSides;
  /** Follows the "Question" label, such as the name of the card's deck. */
  caption?: string;
  onEdit?: () => void;
};

type Props = ReviewCardProps & { isRevealed: boolean; hasNextCard: boolean; onReveal: () => void };

const FLIP_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
// Longer text is set smaller, so that more of it fits without scrolling.
const MAX_LARGE_TEXT_LENGTH = 140;
// The part of a long question that stays visible above its answer.
const QUESTION_OVERLAP = 120;

function CardSide({ text, isQuestion }: { text: string; isQuestion?: boolean }): ReactNode {
  const styles = useStyles();
  const { isNarrow } = usePageLayout();
  const isLarge = !isNarrow && text.length <= MAX_LARGE_TEXT_LENGTH;
  return (
    <View style={styles.side}>
      <AppText weight={isQuestion ? 'semibold' : 'regular'} style={isLarge && styles.largeText}>
        {text}
      </AppText>
    </View>
  );
}

/** One card, which flips to add its answer. Give it a new `key` for each card. */
export function ReviewCard({
  card,
  caption,
  isRevealed,
  hasNextCard,
  onReveal,
  onEdit,
}: Props): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const flipProgress = useSharedValue(useReducedMotion() ? 1 : 0);

  // The answer renders at once and turns in from edge-on, so the flip never delays reading.
  const flipStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: 1200 },
      { rotateY: `${isRevealed ? (flipProgress.get() - 1) * 90 : 0}deg` },
    ],
  }));

  useEffect(() => {
    if (!isRevealed) return;
    flipProgress.set(withTiming(1, FLIP_TIMING));
    AccessibilityInfo.announceForAccessibility(card.back);
  }, [isRevealed, flipProgress, card.back]);

  function handleAnswerLayout({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      y: Math.max(nativeEvent.layout.y - QUESTION_OVERLAP, 0),
      animated: false,
    });
  }

  return (
    <View style={styles.stack}>
      {hasNextCard && <View style={[styles.surface, styles.nextCard]} />}
      <Animated.View testID="review-card" style={[styles.surface, styles.card, flipStyle]}>
        <View style={styles.header}>
          <AppText variant="overline" color="textSecondary" numberOfLines={1} style={styles.label}>
            {caption === undefined ? 'Question' : `Question · ${caption}`}
          </AppText>
          {onEdit && (
            <IconButton icon={Pencil} label="Edit card" variant="plain" onPress={onEdit} />
          )}
        </View>
        <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.fill}>
          {/* Screen readers read the text, and reveal with the "Show answer" button. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={isRevealed ? undefined : onReveal}
            style={styles.content}
          >
            <CardSide text={card.front} isQuestion />
            {isRevealed && (
              <View onLayout={handleAnswerLayout} style={styles.answer}>
                <AppText variant="overline" color="textSecondary">
                  Answer
                </AppText>
                <CardSide text={card.back} />
              </View>
            )}
          </Pressable>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { flex: 1, paddingBottom: 10 },
  surface: { borderRadius: RADIUS.large, borderWidth: 1, borderColor: colors.border },
  nextCard: { position: 'absolute', left: 16, right: 16, bottom: 0, height: 80 },
  card: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  fill: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: 28, paddingBottom: 12 },
  header: {
    minHeight: 58,
    paddingTop: 14,
    paddingLeft: 28,
    paddingRight: 14,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { flex: 1 },
  side: { flexGrow: 1, justifyContent: 'center', paddingTop: 8, paddingBottom: 20 },
  largeText: { fontSize: 22, lineHeight: 30, letterSpacing: -0.3 },
  answer: { flexGrow: 1.3, paddingTop: 24, borderTopWidth: 1, borderTopColor: colors.border },
}));
