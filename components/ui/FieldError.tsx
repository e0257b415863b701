import type { ReactNode } from 'react';

import { AppText } from './AppText';

type Props = { message: string };

export function FieldError({ message }: Props): ReactNode {
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
