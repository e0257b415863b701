import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useLaunch } from '@/hooks/use-launch';
import { NewerDatabaseError } from '@/services/storage/migrate-database';

import { FailurePage } from './FailurePage';

const NEWER_DATABASE_TEXT = {
  title: 'Update Switchback',
  message:
    'Your study data was saved by a newer version of Switchback. Update the app to open it. Nothing has been changed.',
};

const UNREADABLE_DATABASE_TEXT = {
  title: 'Couldn’t open your study data',
  message:
    'Nothing has been deleted. Check that your phone has some free storage, then try again. Restarting your phone can help too.',
};

type Props = { children: ReactNode };

/** Keeps the splash screen until the app can render, or until it must explain why it cannot. */
export function LaunchGate({ children }: Props): ReactNode {
  const { display } = useServices();
  const { isSuccess, isPending, error, refetch } = useLaunch();
  // A retry clears `error`; keeping it holds the page on screen until the retry ends.
  const [retriedError, setRetriedError] = useState<Error | null>(null);

  useEffect(() => {
    if (!isPending) display.hideSplash();
  }, [display, isPending]);

  function handleRetry(): void {
    setRetriedError(error);
    void refetch();
  }

  if (isSuccess) return children;
  const launchError = error ?? retriedError;
  if (launchError === null) return null;
  const text =
    launchError instanceof NewerDatabaseError ? NEWER_DATABASE_TEXT : UNREADABLE_DATABASE_TEXT;
  return <FailurePage {...text} isRetrying={isPending} onRetry={handleRetry} />;
}
