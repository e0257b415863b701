import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { BUTTON_HEIGHT } from '@/constants/layout';
import type { LongTask } from '@/hooks/backup/use-long-task';

type Props = {
  label: string;
  task: Pick<LongTask, 'percent' | 'cancel'>;
  /** The footer's content while the task is not running. */
  children: ReactNode;
};

export function TaskProgress({ label, task, children }: Props): ReactNode {
  if (task.percent === null) return children;
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="callout" isTabular>
          {label}… {task.percent}%
        </AppText>
        <ProgressBar label={label} progress={task.percent / 100} />
      </View>
      <ActionButton label="Cancel" variant="secondary" isCompact onPress={task.cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BUTTON_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 16 },
  progress: { flex: 1, gap: 8 },
});
