import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatCount } from '@/lib/text/format-count';
import { formatMinutes } from '@/lib/time/format-time';
import type { SubjectWithTotals } from '@/services/storage/queries/subjects';

import { SubjectTile } from './SubjectTile';

type Props = { title?: string; subjects: SubjectWithTotals[] };

export function SubjectGroup({ title, subjects }: Props): ReactNode {
  if (subjects.length === 0) return null;
  return (
    <RowGroup title={title}>
      {subjects.map((subject) => (
        <ListRow
          key={subject.id}
          leading={<SubjectTile subject={subject} />}
          title={subject.name}
          subtitle={formatCount(subject.sessionCount, 'session')}
          value={formatMinutes(subject.totalMinutes)}
          onPress={() => router.navigate(`/subjects/${subject.id}`)}
        />
      ))}
    </RowGroup>
  );
}
