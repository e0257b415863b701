import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

type Props = {
  title: string;
  message: string;
  /** A drawing; `icon` is the simpler alternative. */
  picture?: ReactNode;
  icon?: LucideIcon;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

/** Fills its parent with a centred picture, prompt and actions. */
export function EmptyState({ title, message, picture, icon, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.picture}>
        {icon ? <IconTile icon={icon} size={80} /> : picture}
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="paragraph" color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 16,
  },
  picture: { marginBottom: 16 },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 262, gap: 8, marginTop: 12 },
});
