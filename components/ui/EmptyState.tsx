import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { type Figure, FigureStrip } from './FigureStrip';
import { IconTile } from './IconTile';

type Props = {
  title: string;
  message: string;
  /** A drawing; `icon` is the simpler alternative. */
  picture?: ReactNode;
  icon?: LucideIcon;
  /** The results of a finished task, shown above the buttons. */
  figures?: Figure[];
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

/** Fills its parent with a centred picture, prompt and actions. */
export function EmptyState({ title, message, picture, icon, figures, children }: Props): ReactNode {
  const blockStyle = [styles.block, figures && styles.wideBlock];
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
      {figures && (
        <View style={blockStyle}>
          <FigureStrip figures={figures} />
        </View>
      )}
      <View style={blockStyle}>{children}</View>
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
  block: { width: '100%', maxWidth: 288, gap: 8, marginTop: 12 },
  wideBlock: { maxWidth: 400 },
});
