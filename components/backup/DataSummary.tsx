import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Panel } from '@/components/ui/Panel';
import { createThemedStyles } from '@/context/ThemeContext';
import type { RowCounts } from '@/lib/backup/backup-format';
import { formatNumber } from '@/lib/text/format-count';

const NOUNS_BY_TABLE_NAME = {
  subjects: 'subject',
  sessions: 'session',
  achievements: 'badge',
  decks: 'deck',
  cards: 'card',
  review_logs: 'review',
  exams: 'exam',
  letters: 'letter',
  wallpapers: 'wallpaper',
};

type Props = {
  icon: LucideIcon;
  tint?: string;
  title: string;
  subtitle: string;
  /** The figures are dashes until this loads. */
  rowCounts: RowCounts | undefined;
};

/** How much of each kind of data a backup or this phone holds. */
export function DataSummary({ icon, tint, title, subtitle, rowCounts }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Panel>
      <View style={styles.header}>
        <IconTile icon={icon} tint={tint} />
        <View style={styles.headerText}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </View>
      <View style={styles.grid}>
        {Object.entries(NOUNS_BY_TABLE_NAME).map(([tableName, noun]) => {
          const rowCount = rowCounts?.[tableName];
          const value = rowCount === undefined ? '–' : formatNumber(rowCount);
          const label = rowCount === 1 ? noun : `${noun}s`;
          return (
            <View
              key={noun}
              accessible
              role="group"
              aria-label={`${value} ${label}`}
              style={styles.cell}
            >
              <AppText variant="headline" weight="bold" isCentered maxFontSizeMultiplier={1.2}>
                {value}
              </AppText>
              <AppText
                variant="caption"
                color="textSecondary"
                isCentered
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  headerText: { flex: 1 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    marginTop: 16,
    paddingTop: 16,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  cell: { width: '33.3%' },
}));
