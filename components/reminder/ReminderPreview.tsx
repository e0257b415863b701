import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MountainScene } from '@/components/goals/MountainScene';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { Panel } from '@/components/ui/Panel';
import { THEME_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { REMINDER_TEXT } from '@/lib/reminder/reminder-schedule';

type Props = { timeText: string };

const MOUNTAIN_CROP = { top: 80, bottom: 405 };
// Larger text would outgrow the wallpaper.
const MAX_FONT_SCALE = 1.3;
const ICON_COLORS = THEME_COLORS.dark;

/** The reminder as it looks on a lock screen. */
export function ReminderPreview({ timeText }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Panel style={styles.panel}>
      <View style={styles.wallpaper}>
        <MountainScene progress={0} height={220} crop={MOUNTAIN_CROP} />
      </View>
      <View style={styles.notification}>
        <View style={styles.appIcon}>
          <Logo size={24} color={ICON_COLORS.text} trailColor={ICON_COLORS.background} />
        </View>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="callout" style={styles.text}>
              {REMINDER_TEXT.title}
            </AppText>
            <AppText
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="caption"
              color="textSecondary"
              isTabular
            >
              {timeText}
            </AppText>
          </View>
          <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption" color="textSecondary">
            {REMINDER_TEXT.body}
          </AppText>
        </View>
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { minHeight: 220, justifyContent: 'flex-end', padding: 10 },
  wallpaper: { position: 'absolute', top: 0, left: 0, right: 0 },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surface,
  },
  appIcon: { padding: 7, borderRadius: 10, backgroundColor: ICON_COLORS.background },
  titleRow: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
}));
