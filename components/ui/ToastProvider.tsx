import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, TAB_BAR_HEIGHT } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { hideToast, type ToastContent } from './toast';
import { usePageLayout } from './use-page-layout';

function ToastMessage({ message, isError, action }: ToastContent): ReactNode {
  const styles = useStyles();
  const { contentWidth, isNarrow } = usePageLayout();
  const variant = isNarrow ? 'caption' : 'callout';

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, { width: contentWidth }]}>
      {isError && <Icon icon={CircleAlert} color="onToast" />}
      <AppText variant={variant} weight="medium" color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressableScale onPress={handleActionPress} style={styles.action}>
          <AppText variant={variant} weight="bold" color="onToast" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

/** The focused page reports its footer's height here, so that a toast never covers the footer. */
export const FooterHeightContext = createContext<((height: number) => void) | null>(null);

type Props = { children: ReactNode };

/** Shows toasts above the tab bar, a page's footer and the keyboard. */
export function ToastProvider({ children }: Props): ReactNode {
  const styles = useStyles();
  const { bottomInset } = usePageLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = Math.max(footerHeight, bottomInset + TAB_BAR_HEIGHT + 12);
  return (
    <FooterHeightContext value={setFooterHeight}>
      {children}
      <KeyboardStickyView pointerEvents="box-none" style={[styles.outlet, { paddingBottom }]}>
        <View style={styles.toastArea}>
          {/* Until the first toast, the default type is an invisible view that blocks touches. */}
          <Toast
            config={TOAST_CONFIG}
            type="message"
            position="bottom"
            avoidKeyboard={false}
            bottomOffset={0}
          />
        </View>
      </KeyboardStickyView>
    </FooterHeightContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outlet: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  toastArea: { flex: 1, pointerEvents: 'box-none' },
  toast: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADIUS.small,
    backgroundColor: colors.toast,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: 12 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
