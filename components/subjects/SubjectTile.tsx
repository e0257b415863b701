import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import type { SubjectFields } from '@/lib/subjects/subject';

import { SUBJECT_ICONS } from './subject-icons';

type Props = {
  subject: Pick<SubjectFields, 'color' | 'icon'> | null;
  size?: number;
  /** Shown in grey when `subject` is null. */
  fallbackIcon?: LucideIcon;
};

export function SubjectTile({ subject, size, fallbackIcon = CircleDashed }: Props): ReactNode {
  return (
    <IconTile
      icon={subject ? SUBJECT_ICONS[subject.icon] : fallbackIcon}
      tint={subject?.color}
      size={size}
    />
  );
}
