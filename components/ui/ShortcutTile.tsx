import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, RADIUS } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { usePageLayout } from './use-page-layout';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
};

/** A link to another screen. Tiles in a row share its width. */
export function ShortcutTile({ icon, label, onPress }: Props): ReactNode {
  const { isNarrow } = usePageLayout();
  return (
    <Panel label={label} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="textSecondary" size={18} />
      <AppText
        variant={isNarrow ? 'footnote' : 'caption'}
        weight="semibold"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADIUS.small,
  },
  label: { flex: 1, textAlign: 'left' },
});
