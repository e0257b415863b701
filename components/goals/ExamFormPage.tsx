import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { SubjectField } from '@/components/subjects/SubjectField';
import { ActionButton } from '@/components/ui/ActionButton';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { DateField } from '@/components/ui/DateField';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { useExamForm } from '@/hooks/goals/use-exam-form';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useToday } from '@/hooks/use-time';
import { getMaxExamDate } from '@/lib/goals/exam';
import { formatRemainingDays } from '@/lib/goals/exam-countdown';
import { MAX_TITLE_LENGTH } from '@/lib/text/validate-text';
import { countDaysBetween, type LocalDate } from '@/lib/time/local-date';
import type { Exam } from '@/services/storage/schema/exams';
import { deleteExam } from '@/services/use-cases/exams';

type Props = { exam?: Exam };

function describeDate(examDate: LocalDate, today: LocalDate): string {
  const text = formatRemainingDays(countDaysBetween(today, examDate));
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function ExamFormPage({ exam }: Props): ReactNode {
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const form = useExamForm({ exam, today, onSaved: (examId) => handleSaved(examId) });
  const closeForm = useDiscardGuard(form.hasChanges);
  const deleteMutation = useDataMutation(deleteExam, {
    failureMessage: 'Couldn’t delete the exam.',
    onSuccess: () => closeForm(() => router.dismissTo('/goals')),
  });

  function handleSaved(examId: string): void {
    if (exam) closeForm();
    else closeForm(() => router.replace(`/exams/${examId}`));
  }

  async function confirmDeletion({ id, name }: Exam): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: 'This removes its countdown and mountain. Your sessions and cards stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  const { fields, updateFields } = form;
  return (
    <Page
      variant="modal"
      body="form"
      title={exam ? 'Edit exam' : 'New exam'}
      footer={<ActionButton label="Save exam" onPress={form.submitForm} />}
    >
      <TextField
        label="Name"
        placeholder="e.g. Chemistry final"
        value={fields.name}
        characterLimit={MAX_TITLE_LENGTH}
        error={form.nameError}
        autoFocus={!exam}
        returnKeyType="done"
        onChangeText={(name) => updateFields({ name })}
      />
      <DateField
        label="Exam day"
        value={fields.examDate}
        today={today}
        minDate={today}
        maxDate={getMaxExamDate(today)}
        subtitle={fields.examDate === null ? undefined : describeDate(fields.examDate, today)}
        error={form.dateError}
        onChange={(examDate) => updateFields({ examDate })}
      />
      <SubjectField
        subjectId={fields.subjectId}
        footnote="Its hours and cards count towards this exam."
        onChange={(subjectId) => updateFields({ subjectId })}
      />
      {exam && (
        <RowGroup title="Manage">
          <ListRow
            icon={Trash}
            title="Delete exam"
            isDestructive
            onPress={() => confirmDeletion(exam)}
          />
        </RowGroup>
      )}
    </Page>
  );
}
