import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { SubjectFieldset } from '@/components/subjects/SubjectFieldset';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Page } from '@/components/ui/Page';
import { useAndroidBack } from '@/components/ui/use-android-back';
import type { SubjectForm } from '@/hooks/subjects/use-subject-form';

type Props = { form: SubjectForm; onBack: () => void; onSkip: () => void };

export function FirstSubjectStep({ form, onBack, onSkip }: Props): ReactNode {
  useAndroidBack(useIsFocused(), onBack);
  return (
    <Page
      body="form"
      title="Your first subject"
      onBack={onBack}
      footer={
        <>
          <ActionButton label="Start studying" onPress={form.submitForm} />
          <ActionButton label="Skip for now" variant="plain" onPress={onSkip} />
        </>
      }
    >
      <AppText variant="paragraph" color="textSecondary" isCentered>
        What are you studying? You can add more later.
      </AppText>
      <SubjectFieldset fields={form.fields} nameError={form.nameError} onChange={form.setFields} />
    </Page>
  );
}
