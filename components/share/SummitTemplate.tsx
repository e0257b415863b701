import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MountainScene } from '@/components/goals/MountainScene';
import { ThemeContext } from '@/context/ThemeContext';
import { usePreference } from '@/hooks/use-preference';
import { calculateGoalProgress } from '@/lib/stats/daily-goal';
import { formatMinutes } from '@/lib/time/format-time';

import { CARD_HEIGHT, CARD_INSET, type TemplateProps, toPoints } from './card-layout';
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
      <LinearGradient
        colors={[`${GROUND_COLOR}00`, GROUND_COLOR]}
        locations={[0, 0.5]}
        style={[styles.fade, { height: toPoints(2 * (CARD_HEIGHT - SCENE_HEIGHT) + 10) }]}
      />
      <View style={[styles.content, { padding: toPoints(CARD_INSET), gap: toPoints(6) }]}>
        <CardHeader summary={summary} backgroundColor={GROUND_COLOR} />
        <CardText size={48} weight="bold" tracking={-0.035} style={styles.total}>
          {formatMinutes(summary.totalMinutes)}
        </CardText>
        <CardFigures summary={summary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: GROUND_COLOR },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  content: StyleSheet.absoluteFill,
  total: { flex: 1 },
});
