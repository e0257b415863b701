import type { ReactNode } from 'react';

import { DeckFormPage } from '@/components/cards/DeckFormPage';

export default function NewDeckRoute(): ReactNode {
  return <DeckFormPage />;
}
