import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useDiaryStatus } from '@/hooks/diary/use-letters';

export function DiaryRow(): ReactNode {
  const { statusText, hasDeliveredLetter } = useDiaryStatus();
  return (
    <ListRow
      leading={<Icon icon={Mail} color={hasDeliveredLetter ? 'accent' : 'textSecondary'} />}
      title="Diary"
      value={hasDeliveredLetter ? statusText : undefined}
      onPress={() => router.navigate('/diary')}
    />
  );
}
