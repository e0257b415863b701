import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { ShortcutTile } from '@/components/ui/ShortcutTile';
import { useDueStatus } from '@/hooks/cards/use-cards';
import { formatCount } from '@/lib/text/format-count';

import { openReviewRoute } from './navigation';

type Props = {
  /** Null counts every deck. */
  subjectId: string | null;
};

/** The subject's due count, which opens its review. With no cards it opens the Cards tab. */
export function DueCardsShortcut({ subjectId }: Props): ReactNode {
  const scope = { subjectId: subjectId ?? undefined };
  const status = useDueStatus(scope).data;
  if (!status || (status.dueCount === 0 && status.nextDueAt === null)) {
    const label = status ? 'Add flashcards' : 'Cards';
    return <ShortcutTile icon={Layers} label={label} onPress={() => router.navigate('/cards')} />;
  }
  return (
    <ShortcutTile
      icon={Layers}
      label={status.dueCount > 0 ? `${formatCount(status.dueCount, 'card')} due` : 'No cards due'}
      onPress={() => openReviewRoute(scope)}
    />
  );
}
