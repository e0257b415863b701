import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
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
  onSaved: () => void;
};

export type SubjectForm = {
  fields: SubjectFields;
  nameError: string | null;
  hasChanges: boolean;
  setFields: (fields: SubjectFields) => void;
  submitForm: () => void;
};

export function useSubjectForm({ subject, subjects, onSaved }: SubjectFormOptions): SubjectForm {
  const { createId } = useServices();
  // A new subject has its id from the start, so that once saved it is not its own duplicate.
  const [subjectId] = useState(() => subject?.id ?? createId());
  const [editedFields, setFields] = useState<SubjectFields | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const saveMutation = useDataMutation(saveSubject, {
    failureMessage: 'Couldn’t save the subject.',
    onSuccess: onSaved,
  });

  // Derived on each render, because `subjects` can be a stale cached list when the form mounts.
  const otherSubjects = subjects.filter(({ id }) => id !== subjectId);
  const initialFields: SubjectFields = subject ?? {
    name: '',
    color: suggestSubjectColor(otherSubjects),
    icon: 'book',
  };
  const fields = editedFields ?? initialFields;
  const nameError = validateSubjectName(fields.name, otherSubjects);

  function submitForm(): void {
    setWasSubmitted(true);
    if (nameError === null) saveMutation.mutate({ ...fields, id: subjectId });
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
