import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { useColors } from '@/context/ThemeContext';

import { PANEL_CROP } from './ExamPanel';
import { MountainScene } from './MountainScene';
import { openNewExam } from './navigation';

type Props = { hasCompletedExams: boolean };

const SCENE_HEIGHT_SHARE = 0.3;

/** Takes the place of the nearest exam when no exam is upcoming. */
export function GoalsEmptyState({ hasCompletedExams }: Props): ReactNode {
  const { surface } = useColors();
  const { height } = useWindowDimensions();
  return (
    <Panel style={styles.panel}>
      <MountainScene
        progress={0}
        height={Math.round(height * SCENE_HEIGHT_SHARE)}
        crop={PANEL_CROP}
        groundColor={surface}
      />
      <View style={styles.prompt}>
        <AppText role="heading" variant="heading" isCentered>
          {hasCompletedExams ? 'What’s next?' : 'No exams yet'}
        </AppText>
        <AppText variant="paragraph" color="textSecondary" isCentered style={styles.message}>
          Add an exam, and climb a little closer to its summit every day.
        </AppText>
        <ActionButton label="New exam" icon={Plus} onPress={openNewExam} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  prompt: { gap: 6, padding: 16, paddingTop: 8 },
  message: { marginBottom: 8 },
});
