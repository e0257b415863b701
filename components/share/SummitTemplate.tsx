import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MountainScene } from '@/components/goals/MountainScene';
import { applyOpacity } from '@/constants/colors';
import { ThemeContext } from '@/context/ThemeContext';
import { usePreference } from '@/hooks/use-preference';
import { calculateGoalProgress } from '@/lib/stats/daily-goal';
import { formatMinutes } from '@/lib/time/format-time';

import { CARD_INSET, type TemplateProps, toPoints } from './card-layout';
import { CardFigures } from './CardFigures';
import { CardHeader } from './CardHeader';
import { CardText } from './CardText';

const GROUND_COLOR = '#111018';
const SCENE_HEIGHT = 400;

/** The climber's height is the share of the period's goal that has been studied. */
export function SummitTemplate({ summary }: TemplateProps): ReactNode {
  const progress = calculateGoalProgress(summary, usePreference('timer').dailyGoalMin);
  return (
    <View style={styles.card}>
      <ThemeContext value="dark">
        <MountainScene
          progress={progress}
          hasFlag={progress === 1}
          height={toPoints(SCENE_HEIGHT)}
          crop={{ top: -52, bottom: 484 }}
          groundColor={GROUND_COLOR}
        />
      </ThemeContext>
      <View style={styles.content}>
        <View style={{ padding: toPoints(CARD_INSET), gap: toPoints(6) }}>
          <CardHeader summary={summary} backgroundColor={GROUND_COLOR} />
          <CardText size={48} weight="bold" tracking={-0.035}>
            {formatMinutes(summary.totalMinutes)}
          </CardText>
        </View>
        {/* The shade grows with the figures, so a long subject stays legible over the trail. */}
        <LinearGradient
          colors={[applyOpacity(GROUND_COLOR, 0), GROUND_COLOR]}
          locations={[0, 0.45]}
          style={{ padding: toPoints(CARD_INSET), paddingTop: toPoints(36) }}
        >
          <CardFigures summary={summary} />
        </LinearGradient>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: GROUND_COLOR },
  content: { ...StyleSheet.absoluteFill, justifyContent: 'space-between' },
});
