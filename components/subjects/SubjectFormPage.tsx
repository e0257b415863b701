import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import { useSubjectForm } from '@/hooks/subjects/use-subject-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { Subject } from '@/lib/subjects/subject';
import type { SubjectWithTotals } from '@/services/storage/queries/subjects';

import { SubjectActions } from './SubjectActions';
import { SubjectFieldset } from './SubjectFieldset';

type Props = { subject?: SubjectWithTotals; subjects: Subject[] };

export function SubjectFormPage({ subject, subjects }: Props): ReactNode {
  const form = useSubjectForm({ subject, subjects, onSaved: () => closeForm() });
  const closeForm = useDiscardGuard(form.hasChanges);

  return (
    <Page
      variant="modal"
      body="form"
      title={subject ? 'Edit subject' : 'New subject'}
      footer={<ActionButton label="Save subject" onPress={form.submitForm} />}
    >
      <SubjectFieldset fields={form.fields} nameError={form.nameError} onChange={form.setFields} />
      {subject && <SubjectActions subject={subject} onDeleted={closeForm} />}
    </Page>
  );
}
