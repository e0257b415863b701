import { type ReactNode, useState } from 'react';

import { FirstSubjectStep } from '@/components/onboarding/FirstSubjectStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { useSubjectForm } from '@/hooks/subjects/use-subject-form';
import { useSubjects } from '@/hooks/subjects/use-subjects';
import { useUpdatePreference } from '@/hooks/use-preference';

export default function OnboardingRoute(): ReactNode {
  const [step, setStep] = useState<'welcome' | 'subject'>('welcome');
  // An iOS device backup restores the database but not the preferences, so subjects can exist here.
  const hasSubjects = Boolean(useSubjects().data?.length);
  const updateAppPreference = useUpdatePreference('app');

  function finishOnboarding(): void {
    updateAppPreference({ onboarded: true });
  }

  const subjectForm = useSubjectForm({ subjects: [], onSaved: finishOnboarding });

  if (step === 'welcome') {
    return <WelcomeStep onContinue={hasSubjects ? finishOnboarding : () => setStep('subject')} />;
  }
  return (
    <FirstSubjectStep
      form={subjectForm}
      onBack={() => setStep('welcome')}
      onSkip={finishOnboarding}
    />
  );
}
