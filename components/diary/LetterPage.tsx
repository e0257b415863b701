import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionButton } from '@/components/ui/ActionButton';
import { goBack } from '@/components/ui/navigation';
import { Page } from '@/components/ui/Page';
import { useServices } from '@/context/ServicesContext';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { useToday } from '@/hooks/use-time';
import { getDeliveryDate } from '@/lib/letters/delivery';
import { formatDeliveryDate, formatSender } from '@/lib/letters/format-letter';
import { formatRelativeDate } from '@/lib/time/format-relative-date';
import type { Letter } from '@/services/storage/queries/letters';
import { openLetter } from '@/services/use-cases/letters';

import { ENVELOPE_MOTION_DURATION_MS } from './AnimatedEnvelope';
import { DeleteLetterButton } from './DeleteLetterButton';
import { openLetterForm } from './diary-navigation';
import { EnvelopeScene } from './EnvelopeScene';
import { LetterContent } from './LetterContent';
import { LetterRemindersNotice } from './LetterRemindersNotice';

type Props = { letter: Letter; wasJustSealed: boolean };

type AnimationState = 'idle' | 'playing' | 'finished';

export function LetterPage({ letter, wasJustSealed }: Props): ReactNode {
  const { haptics } = useServices();
  const today = useToday();
  const isMotionReduced = useReducedMotion();
  const [animationState, setAnimationState] = useState<AnimationState>('idle');
  const isOpening = animationState === 'playing';
  const openMutation = useDataMutation(openLetter, {
    failureMessage: 'Couldn’t open the letter.',
    onSuccess: () => {
      haptics.play('success');
      if (!isMotionReduced) setAnimationState('playing');
    },
  });

  useEffect(() => {
    if (!isOpening) return undefined;
    const timeoutId = setTimeout(() => setAnimationState('finished'), ENVELOPE_MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpening]);

  function handleOpen(): void {
    openMutation.mutate(letter.id);
  }

  const actions = <DeleteLetterButton letter={letter} />;

  if (letter.state === 'sealed') {
    return (
      <Page
        actions={actions}
        footer={wasJustSealed && <ActionButton label="Done" onPress={goBack} />}
      >
        <EnvelopeScene
          motion={wasJustSealed && !isMotionReduced ? 'sealing' : 'none'}
          heading={`Sealed until\n${formatDeliveryDate(letter.deliverAt)}`}
          message={`It arrives ${formatRelativeDate(getDeliveryDate(letter.deliverAt), today)}. Until then it stays shut, even for you.`}
        />
        <LetterRemindersNotice />
      </Page>
    );
  }

  if (letter.state !== 'opened' || isOpening) {
    return (
      <Page
        actions={actions}
        footer={<ActionButton label="Break the seal" isDisabled={isOpening} onPress={handleOpen} />}
      >
        <EnvelopeScene
          motion={isOpening ? 'opening' : 'none'}
          letterTitle={letter.state === 'opened' ? letter.title : undefined}
          onPress={isOpening ? undefined : handleOpen}
          heading="A letter has arrived"
          message={formatSender(letter.writtenAt, today)}
        />
      </Page>
    );
  }

  return (
    <Page actions={actions}>
      <LetterContent letter={letter} isAnimated={animationState === 'finished'} />
      <ActionButton
        label="Write back"
        variant="secondary"
        icon={PenLine}
        onPress={openLetterForm}
      />
    </Page>
  );
}
