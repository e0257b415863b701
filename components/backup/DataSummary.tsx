import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { createThemedStyles } from '@/context/ThemeContext';
import type { RowCounts } from '@/lib/backup/backup-format';
import { createCountFigure } from '@/lib/text/count-figure';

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
      <PanelHeader
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tint={tint} />}
      />
      <View style={styles.grid}>
        {Object.entries(NOUNS_BY_TABLE_NAME).map(([tableName, noun]) => {
          const rowCount = rowCounts?.[tableName];
          const { value, label } =
            rowCount === undefined
              ? { value: '–', label: `${noun}s` }
              : createCountFigure(rowCount, noun);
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
