import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { usePageLayout } from '@/components/ui/use-page-layout';
import type { Diary } from '@/hooks/diary/use-letters';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { useToday } from '@/hooks/use-time';
import type { UnopenedLetter } from '@/lib/letters/delivery';
import type { LetterExcerpt } from '@/services/storage/queries/letters';

import { DeliveredLetterPanel } from './DeliveredLetterPanel';
import { openLetterForm } from './diary-navigation';
import { LetterRemindersNotice } from './LetterRemindersNotice';
import { OpenedLetterPanel } from './OpenedLetterPanel';
import { SealedLetterRow } from './SealedLetterRow';

type Props = { diary: Diary };

type ListItem =
  | { type: 'draft' | 'notice' }
  | { type: 'heading'; title: string }
  | { type: 'delivered' | 'sealed'; letter: UnopenedLetter }
  | { type: 'opened'; letter: LetterExcerpt };

function createSection(title: string, items: ListItem[]): ListItem[] {
  return items.length === 0 ? [] : [{ type: 'heading', title }, ...items];
}

function createListItems(
  { delivered, sealed, opened, hasDraft }: Diary,
  isNotificationDisabled: boolean,
): ListItem[] {
  return [
    ...delivered.map((letter): ListItem => ({ type: 'delivered', letter })),
    ...(hasDraft ? [{ type: 'draft' } as const] : []),
    ...(isNotificationDisabled && delivered.length + sealed.length > 0
      ? [{ type: 'notice' } as const]
      : []),
    ...createSection(
      'Sealed',
      sealed.map((letter) => ({ type: 'sealed', letter })),
    ),
    ...createSection(
      'Opened',
      opened.map((letter) => ({ type: 'opened', letter })),
    ),
  ];
}

function getItemKey(item: ListItem): string {
  if ('letter' in item) return item.letter.id;
  return item.type === 'heading' ? item.title : item.type;
}

export function LetterList({ diary }: Props): ReactNode {
  const today = useToday();
  const { isDisabled } = useNotificationPermission();
  const { bottomInset } = usePageLayout();

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'draft':
        return (
          <View style={styles.spaced}>
            <RowGroup>
              <ListRow icon={PenLine} title="Continue your draft" onPress={openLetterForm} />
            </RowGroup>
          </View>
        );
      case 'notice':
        return (
          <View style={styles.spaced}>
            <LetterRemindersNotice />
          </View>
        );
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionLabel title={item.title} />
          </View>
        );
      case 'delivered':
        return <DeliveredLetterPanel letter={item.letter} today={today} />;
      case 'sealed':
        return (
          <SealedLetterRow
            letter={item.letter}
            today={today}
            isFirst={item.letter === diary.sealed[0]}
            isLast={item.letter === diary.sealed.at(-1)}
          />
        );
      case 'opened':
        return <OpenedLetterPanel letter={item.letter} today={today} />;
    }
  }

  return (
    <FlatList
      data={createListItems(diary, isDisabled)}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: 8 }, spaced: { marginBottom: 12 } });
