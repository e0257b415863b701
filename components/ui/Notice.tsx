import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Panel } from './Panel';

type Props = {
  icon: LucideIcon;
  iconColor?: ColorRole;
  title?: string;
  message: string;
  /** Buttons, shown below the message. */
  children?: ReactNode;
};

/** An explanation that stays on the page, unlike a toast. */
export function Notice({
  icon,
  iconColor = 'textSecondary',
  title,
  message,
  children,
}: Props): ReactNode {
  return (
    <Panel style={styles.panel}>
      <Icon icon={icon} color={iconColor} />
      <View style={styles.text}>
        {title !== undefined && <AppText variant="callout">{title}</AppText>}
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: 12, borderRadius: RADIUS.small },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
});
