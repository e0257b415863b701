import { type ReactNode, useState } from 'react';

import { FirstSubjectStep } from '@/components/onboarding/FirstSubjectStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { useSubjectForm } from '@/hooks/subjects/use-subject-form';
import { useSubjects } from '@/hooks/subjects/use-subjects';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { finishOnboarding } from '@/services/use-cases/finish-onboarding';

export default function OnboardingRoute(): ReactNode {
  const [step, setStep] = useState<'welcome' | 'subject'>('welcome');
  // An iOS device backup restores the database but not the preferences, so subjects can exist here.
  const hasSubjects = Boolean(useSubjects().data?.length);
  const finishMutation = useDataMutation(finishOnboarding, {
    failureMessage: 'Couldn’t finish setting up.',
  });
  const subjectForm = useSubjectForm({ subjects: [], onSaved: finishMutation.mutate });

  function skipSubject(): void {
    finishMutation.mutate(null);
  }

  if (step === 'welcome') {
    return <WelcomeStep onContinue={hasSubjects ? skipSubject : () => setStep('subject')} />;
  }
  return (
    <FirstSubjectStep form={subjectForm} onBack={() => setStep('welcome')} onSkip={skipSubject} />
  );
}
