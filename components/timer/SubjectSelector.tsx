import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SUBJECT_ICONS } from '@/components/subjects/subject-icons';
import { SubjectPickerSheet } from '@/components/subjects/SubjectPickerSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { NO_SUBJECT_LABEL } from '@/constants/subjects';
import type { Subject } from '@/lib/subjects/subject';

type Props = { subject: Subject | null; onSelect: (subjectId: string | null) => void };

export function SubjectSelector({ subject, onSelect }: Props): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = subject?.name ?? NO_SUBJECT_LABEL;
  return (
    <>
      <Panel label={`Subject: ${name}`} onPress={() => setIsPickerOpen(true)} style={styles.pill}>
        <Icon
          icon={subject ? SUBJECT_ICONS[subject.icon] : CircleDashed}
          color="textSecondary"
          tint={subject?.color}
          size={18}
        />
        <AppText variant="callout" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Icon icon={ChevronDown} color="textSecondary" size={16} />
      </Panel>
      <SubjectPickerSheet
        isOpen={isPickerOpen}
        selectedId={subject?.id ?? null}
        onSelect={onSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADIUS.pill,
  },
  name: { flexShrink: 1 },
});
