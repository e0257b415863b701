import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { SubjectTile } from '@/components/subjects/SubjectTile';
import type { DeckWithSubject } from '@/services/storage/queries/decks';

type Props = { deck: Pick<DeckWithSubject, 'subject'> | undefined; size?: number };

export function DeckTile({ deck, size }: Props): ReactNode {
  return <SubjectTile subject={deck?.subject ?? null} fallbackIcon={Layers} size={size} />;
}
