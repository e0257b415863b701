import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use, useEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OpenSheetCountContext } from './SheetProvider';
import { useAndroidBack } from './use-android-back';
import { usePageLayout } from './use-page-layout';
import { useSheetGestureHandlers } from './use-sheet-gesture-handlers';

type Props = { title: string; isOpen: boolean; onClose: () => void; children: ReactNode };

const EXIT_ANIMATION = FadeOut.duration(150);

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      opacity={1}
      style={[props.style, styles.scrim]}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function OpenSheet({ title, onClose, children }: Omit<Props, 'isOpen'>): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { columnStyle, topInset, bottomInset } = usePageLayout();
  const setOpenSheetCount = use(OpenSheetCountContext);
  useAndroidBack(true, onClose);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);

  return (
    <Animated.View
      exiting={EXIT_ANIMATION}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        // When true, VoiceOver treats the sheet as one element and cannot reach its children.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        gestureEventsHandlersHook={useSheetGestureHandlers}
        maxDynamicContentSize={height - topInset - 24}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, columnStyle, { paddingBottom: bottomInset + 12 }]}>
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

// The library's own background and handle announce themselves as adjustable controls.
function SheetBackground(): ReactNode {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet as tall as its content. The content renders in a portal at the root layout. */
export function Sheet({ isOpen, ...sheetProps }: Props): ReactNode {
  // The portal is above every screen, so the sheet hides while another screen covers its own.
  const isScreenFocused = useIsFocused();
  if (!isOpen || !isScreenFocused) return null;
  return (
    <Portal>
      <OpenSheet {...sheetProps} />
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    backgroundColor: colors.tabBar,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  content: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
}));
