import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { UnopenedLetter } from '@/lib/letters/delivery';
import { formatSender } from '@/lib/letters/format-letter';
import type { LocalDate } from '@/lib/time/local-date';

import { showLetter } from './diary-navigation';
import { SealedEnvelope } from './SealedEnvelope';

type Props = { letter: UnopenedLetter; today: LocalDate };

const ENVELOPE_HEIGHT_SHARE = 0.44;

export function DeliveredLetterPanel({ letter, today }: Props): ReactNode {
  const styles = useStyles();
  const { contentWidth } = usePageLayout();
  const sender = formatSender(letter.writtenAt, today);
  return (
    <Panel
      label={`Open, A letter has arrived, ${sender}`}
      onPress={() => showLetter(letter.id)}
      style={styles.panel}
    >
      <SealedEnvelope height={contentWidth * ENVELOPE_HEIGHT_SHARE} />
      <View style={styles.footer}>
        <View style={styles.text}>
          <AppText variant="headline">A letter has arrived</AppText>
          <AppText variant="caption" color="textSecondary">
            {sender}
          </AppText>
        </View>
        <View style={styles.pill}>
          <AppText variant="callout" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.4}>
            Open
          </AppText>
        </View>
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { padding: 0, marginBottom: 12 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
  text: { flex: 1, gap: 2 },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
