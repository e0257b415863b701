import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { NO_SUBJECT_LABEL } from '@/constants/subjects';
import { useCreateSubjectFlow } from '@/hooks/subjects/use-create-subject-flow';
import { useSubjects } from '@/hooks/subjects/use-subjects';

import { SubjectTile } from './SubjectTile';

type Props = {
  isOpen: boolean;
  selectedId: string | null;
  /** Also receives a subject that the user creates from the sheet. */
  onSelect: (subjectId: string | null) => void;
  onClose: () => void;
};

export function SubjectPickerSheet({ isOpen, selectedId, onSelect, onClose }: Props): ReactNode {
  const subjectsQuery = useSubjects();
  const openSubjectForm = useCreateSubjectFlow(onSelect);

  function handleSelect(subjectId: string | null): void {
    onSelect(subjectId);
    onClose();
  }

  function handleCreate(): void {
    onClose();
    openSubjectForm();
  }

  return (
    <Sheet title="Subject" isOpen={isOpen} onClose={onClose}>
      <QueryContent query={subjectsQuery}>
        {(subjects) => (
          <RowGroup>
            {[...subjects.filter(({ id, archived }) => !archived || id === selectedId), null].map(
              (subject) => (
                <OptionRow
                  key={subject?.id ?? NO_SUBJECT_LABEL}
                  title={subject?.name ?? NO_SUBJECT_LABEL}
                  leading={<SubjectTile subject={subject} size={36} />}
                  isSelected={(subject?.id ?? null) === selectedId}
                  onPress={() => handleSelect(subject?.id ?? null)}
                />
              ),
            )}
          </RowGroup>
        )}
      </QueryContent>
      <ActionButton label="New subject" icon={Plus} variant="secondary" onPress={handleCreate} />
    </Sheet>
  );
}
