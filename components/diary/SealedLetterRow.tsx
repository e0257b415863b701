import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { getDeliveryDate, type UnopenedLetter } from '@/lib/letters/delivery';
import { formatDeliveryDate } from '@/lib/letters/format-letter';
import { formatRelativeDate } from '@/lib/time/format-relative-date';
import type { LocalDate } from '@/lib/time/local-date';

import { showLetter } from './diary-navigation';

type Props = { letter: UnopenedLetter; today: LocalDate; isFirst: boolean; isLast: boolean };

/** Consecutive rows of a virtualized list join into one panel. */
export function SealedLetterRow({ letter, today, isFirst, isLast }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      <ListRow
        icon={Lock}
        title={formatDeliveryDate(letter.deliverAt)}
        value={formatRelativeDate(getDeliveryDate(letter.deliverAt), today)}
        trailing={null}
        onPress={() => showLetter(letter.id)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.medium,
    borderTopRightRadius: RADIUS.medium,
  },
  last: {
    marginBottom: 12,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.medium,
    borderBottomRightRadius: RADIUS.medium,
  },
  divider: { height: 1, marginHorizontal: 16, backgroundColor: colors.border },
}));
