import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { NO_SUBJECT_LABEL } from '@/constants/subjects';
import { useSubject } from '@/hooks/subjects/use-subjects';

import { SubjectPickerSheet } from './SubjectPickerSheet';
import { SubjectTile } from './SubjectTile';

type Props = {
  subjectId: string | null;
  onChange: (subjectId: string | null) => void;
  footnote?: string;
};

/** A form field that links a deck or an exam to a subject. */
export function SubjectField({ subjectId, onChange, footnote }: Props): ReactNode {
  const subject = useSubject(subjectId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <RowGroup title="Subject" footnote={footnote}>
        <ListRow
          title={subject?.name ?? NO_SUBJECT_LABEL}
          leading={<SubjectTile subject={subject} size={36} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <SubjectPickerSheet
        isOpen={isPickerOpen}
        selectedId={subjectId}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
