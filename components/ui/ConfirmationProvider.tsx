import { createContext, type ReactNode, use, useState } from 'react';

import { type Confirmation, ConfirmationModal } from './ConfirmationModal';

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (requestConfirmation === null)
    throw new Error('useConfirmation requires a ConfirmationProvider');
  return requestConfirmation;
}

type Props = { children: ReactNode };

export function ConfirmationProvider({ children }: Props): ReactNode {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    return new Promise((resolve) => setPending({ ...confirmation, resolve }));
  }

  function handleAnswer(isConfirmed: boolean): void {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && <ConfirmationModal confirmation={pending} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}
