import { useState } from 'react';

import { useDataMutation } from '@/hooks/use-data-mutation';
import {
  type Subject,
  type SubjectFields,
  suggestSubjectColor,
  validateSubjectName,
} from '@/lib/subjects/subject';
import { saveSubject } from '@/services/use-cases/subjects';

type SubjectFormOptions = {
  /** Omitted for a new subject. */
  subject?: Subject;
  subjects: Subject[];
  onSaved: (subjectId: string) => void;
};

export type SubjectForm = {
  fields: SubjectFields;
  nameError: string | null;
  hasChanges: boolean;
  setFields: (fields: SubjectFields) => void;
  submitForm: () => void;
};

export function useSubjectForm({ subject, subjects, onSaved }: SubjectFormOptions): SubjectForm {
  const [initialFields] = useState<SubjectFields>(
    subject ?? { name: '', color: suggestSubjectColor(subjects), icon: 'book' },
  );
  // Fixed at mount, so that the saved subject is not reported as its own duplicate while closing.
  const [otherSubjects] = useState(subjects.filter(({ id }) => id !== subject?.id));
  const [fields, setFields] = useState(initialFields);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const saveMutation = useDataMutation(saveSubject, {
    failureMessage: 'Couldn’t save the subject.',
    onSuccess: onSaved,
  });

  const nameError = validateSubjectName(fields.name, otherSubjects);

  function submitForm(): void {
    setWasSubmitted(true);
    if (nameError === null) saveMutation.mutate({ ...fields, id: subject?.id });
  }

  return {
    fields,
    nameError: wasSubmitted || fields.name.trim() !== '' ? nameError : null,
    hasChanges:
      fields.name !== initialFields.name ||
      fields.color !== initialFields.color ||
      fields.icon !== initialFields.icon,
    setFields,
    submitForm,
  };
}
