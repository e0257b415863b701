import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { openLetterForm } from '@/components/diary/diary-navigation';
import { LetterList } from '@/components/diary/LetterList';
import { SealedEnvelope } from '@/components/diary/SealedEnvelope';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { QueryContent } from '@/components/ui/QueryContent';
import { type Diary, useDiary } from '@/hooks/diary/use-letters';

function hasLetters({ delivered, sealed, opened }: Diary): boolean {
  return delivered.length + sealed.length + opened.length > 0;
}

export default function DiaryRoute(): ReactNode {
  const diaryQuery = useDiary();
  return (
    <Page
      title="Diary"
      body={diaryQuery.data && hasLetters(diaryQuery.data) ? 'list' : 'scroll'}
      actions={<IconButton icon={Plus} label="New letter" onPress={openLetterForm} />}
    >
      <QueryContent query={diaryQuery}>
        {(diary) =>
          hasLetters(diary) ? (
            <LetterList diary={diary} />
          ) : (
            <EmptyState
              picture={<SealedEnvelope width={208} height={130} cornerRadius={8} />}
              title="No letters yet — write one"
              message="Write to your future self. Your letter stays sealed until the day you choose."
            >
              <ActionButton
                label={diary.hasDraft ? 'Continue your draft' : 'Write a letter'}
                icon={PenLine}
                onPress={openLetterForm}
              />
            </EmptyState>
          )
        }
      </QueryContent>
    </Page>
  );
}
