import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PAGE_INSET, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Props = { confirmation: Confirmation; onAnswer: (isConfirmed: boolean) => void };

export function ConfirmationModal({ confirmation, onAnswer }: Props): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // iOS cannot present a dialog while the previous one is animating out.
      animationType={isMotionReduced || Platform.OS === 'ios' ? 'none' : 'fade'}
      // An iPhone modal is portrait-only unless told otherwise.
      supportedOrientations={[width > height ? 'landscape' : 'portrait']}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.centered}
        keyboardShouldPersistTaps="handled"
      >
        <View accessibilityViewIsModal style={styles.dialog}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="paragraph" color="textSecondary" style={styles.message}>
            {message}
          </AppText>
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <ActionButton label={cancelLabel} variant="plain" onPress={() => onAnswer(false)} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: PAGE_INSET },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: 8,
    padding: 24,
    paddingBottom: 12,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: 12 },
}));
