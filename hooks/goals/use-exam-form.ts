import { useState } from 'react';

import { useDataMutation } from '@/hooks/use-data-mutation';
import { type ExamFields, validateExamDate, validateExamName } from '@/lib/goals/exam';
import type { LocalDate } from '@/lib/time/local-date';
import type { Exam } from '@/services/storage/schema/exams';
import { saveExam } from '@/services/use-cases/exams';

type ExamFormFields = Omit<ExamFields, 'examDate'> & { examDate: LocalDate | null };

type ExamFormOptions = {
  /** Omitted for a new exam. */
  exam?: Exam;
  today: LocalDate;
  onSaved: (examId: string) => void;
};

type ExamForm = {
  fields: ExamFormFields;
  nameError: string | null;
  dateError: string | null;
  hasChanges: boolean;
  updateFields: (changes: Partial<ExamFormFields>) => void;
  submitForm: () => void;
};

const EMPTY_FIELDS: ExamFormFields = { name: '', subjectId: null, examDate: null };

export function useExamForm({ exam, today, onSaved }: ExamFormOptions): ExamForm {
  const [changes, setChanges] = useState<Partial<ExamFormFields>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const saveMutation = useDataMutation(saveExam, {
    failureMessage: 'Couldn’t save the exam.',
    onSuccess: onSaved,
  });

  const storedFields = exam ?? EMPTY_FIELDS;
  const { name, subjectId, examDate } = { ...storedFields, ...changes };
  const nameError = validateExamName(name);
  const dateError = validateExamDate(examDate, today, exam?.examDate);

  function submitForm(): void {
    setWasSubmitted(true);
    if (nameError === null && dateError === null && examDate !== null) {
      saveMutation.mutate({ id: exam?.id, name, subjectId, examDate });
    }
  }

  return {
    fields: { name, subjectId, examDate },
    nameError: wasSubmitted || name.trim() !== '' ? nameError : null,
    dateError: wasSubmitted || examDate !== null ? dateError : null,
    hasChanges:
      name !== storedFields.name ||
      subjectId !== storedFields.subjectId ||
      examDate !== storedFields.examDate,
    updateFields: (newChanges) => setChanges((current) => ({ ...current, ...newChanges })),
    submitForm,
  };
}
