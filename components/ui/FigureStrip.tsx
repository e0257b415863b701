import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { usePageLayout } from './use-page-layout';

export type Figure = { value: string; label: string; accentIcon?: LucideIcon };

type Props = { figures: Figure[] };

/** Two or three figures side by side, each above its label. */
export function FigureStrip({ figures }: Props): ReactNode {
  const styles = useStyles();
  const { isNarrow } = usePageLayout();
  return (
    <Panel style={styles.panel}>
      {figures.map(({ value, label, accentIcon }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <View style={styles.value}>
            {accentIcon && <Icon icon={accentIcon} color="accent" size={16} isFilled />}
            <AppText variant="headline" weight="bold" maxFontSizeMultiplier={1.5}>
              {value}
            </AppText>
          </View>
          <AppText
            variant={isNarrow ? 'footnote' : 'caption'}
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.5}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 14 },
  figure: { flex: 1, alignItems: 'center', paddingHorizontal: 4 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  value: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
