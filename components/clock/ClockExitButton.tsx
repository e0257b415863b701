import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/components/ui/navigation';

type Props = { isSheetOpen: boolean };

const INITIAL_VISIBILITY_MS = 3000;
const MARGIN = 12;

/** Shown with the sheet, and briefly when the clock opens so that the user learns where it is. */
export function ClockExitButton({ isSheetOpen }: Props): ReactNode {
  const { top, left } = useSafeAreaInsets();
  const [hasJustOpened, setHasJustOpened] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasJustOpened(false), INITIAL_VISIBILITY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isSheetOpen && !hasJustOpened) return null;
  return (
    <Animated.View
      exiting={FadeOut}
      style={{ position: 'absolute', top: top + MARGIN, left: Math.max(left, MARGIN) }}
    >
      <IconButton icon={X} label="Close clock" onPress={goBack} />
    </Animated.View>
  );
}
