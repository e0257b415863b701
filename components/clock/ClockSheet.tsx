import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { useAndroidBack } from '@/components/ui/use-android-back';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { useSheetGestureHandlers } from '@/components/ui/use-sheet-gesture-handlers';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { Rect } from '@/lib/clock/clock-layout';

type Props = { rect: Rect; onClose: () => void; children: ReactNode };

const SNAP_POINTS = ['100%'];
const EXIT_ANIMATION = FadeOut.duration(150);

/** Unlike `Sheet`, it fills only `rect` and leaves the clock beside it visible and undimmed. */
export function ClockSheet({ rect, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { bottomInset } = usePageLayout();
  // The sheet stays open beneath the Paywall, where Back must close the Paywall.
  useAndroidBack(useIsFocused(), onClose);

  return (
    <Animated.View
      exiting={EXIT_ANIMATION}
      onAccessibilityEscape={onClose}
      style={[styles.frame, rect]}
    >
      <BottomSheet
        // The library's defaults present the sheet to screen readers as one adjustable control.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole="none"
        backgroundComponent={null}
        handleComponent={null}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose
        gestureEventsHandlersHook={useSheetGestureHandlers}
        snapPoints={SNAP_POINTS}
        onClose={onClose}
        style={styles.sheet}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: bottomInset }]}>
            <View style={styles.handle} />
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute' },
  sheet: {
    overflow: 'hidden',
    backgroundColor: colors.tabBar,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
  },
  content: { paddingHorizontal: 20, paddingTop: 10, gap: 6 },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));
