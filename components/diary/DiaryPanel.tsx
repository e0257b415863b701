import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Panel } from '@/components/ui/Panel';
import { useColors } from '@/context/ThemeContext';
import { useDiaryStatus } from '@/hooks/diary/use-letters';

export function DiaryPanel(): ReactNode {
  const colors = useColors();
  const { statusText, hasDeliveredLetter } = useDiaryStatus();
  return (
    <Panel
      label={`Diary, ${statusText}`}
      onPress={() => router.navigate('/diary')}
      style={styles.panel}
    >
      <IconTile icon={Mail} tint={hasDeliveredLetter ? colors.accent : undefined} />
      <View style={styles.text}>
        <AppText variant="headline">Diary</AppText>
        <AppText variant="caption" color={hasDeliveredLetter ? 'accent' : 'textSecondary'}>
          {statusText}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
});
