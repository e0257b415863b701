import type { ReactNode } from 'react';

import { RemindersOffNotice } from '@/components/reminder/RemindersOffNotice';

export function LetterRemindersNotice(): ReactNode {
  return (
    <RemindersOffNotice
      title="Reminders are off"
      message="Letters still unlock on their day, but your phone won’t tell you."
    />
  );
}
