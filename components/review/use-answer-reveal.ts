import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

// "Show answer" and the answer buttons replace each other, so the second tap of a double tap
// would land on the other control. A deliberate answer takes longer than this.
const MIN_STEP_INTERVAL_MS = 300;

type AnswerReveal = {
  isRevealed: boolean;
  revealAnswer: () => void;
  /** Calls `onAnswer`, unless the press is the second tap of a double tap. */
  submitAnswer: (onAnswer: () => void) => void;
};

/** The reveal and answer steps of a card. The answer is hidden again when `turnKey` changes. */
export function useAnswerReveal(turnKey: string): AnswerReveal {
  const { haptics } = useServices();
  const [state, setState] = useState({ turnKey, isRevealed: false });
  const lastStepTime = useRef(-Infinity);
  if (state.turnKey !== turnKey) setState({ turnKey, isRevealed: false });

  function runStep(step: () => void): void {
    const stepTime = performance.now();
    if (stepTime - lastStepTime.current < MIN_STEP_INTERVAL_MS) return;
    lastStepTime.current = stepTime;
    step();
  }

  return {
    isRevealed: state.isRevealed,
    revealAnswer: () =>
      runStep(() => {
        haptics.play('selection');
        setState({ turnKey, isRevealed: true });
      }),
    submitAnswer: (onAnswer) =>
      runStep(() => {
        haptics.play('impact');
        onAnswer();
      }),
  };
}
