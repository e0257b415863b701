import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_CONTENT_WIDTH,
  NARROW_PAGE_INSET,
  NARROW_WINDOW_WIDTH,
  PAGE_INSET,
} from '@/constants/layout';

type PageLayout = {
  /** Centres content in a column, inset from the edges of the window. */
  columnStyle: ViewStyle;
  contentWidth: number;
  /** True on the smallest phones, where tight labels use smaller type. */
  isNarrow: boolean;
  /** The space above a header, clear of the status bar. */
  topInset: number;
  /** The space below a footer or the tab bar, clear of the home indicator. */
  bottomInset: number;
};

export function usePageLayout(): PageLayout {
  const { width } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  const minimumInset = isNarrow ? NARROW_PAGE_INSET : PAGE_INSET;
  const contentWidth = Math.min(width - 2 * minimumInset, MAX_CONTENT_WIDTH);
  return {
    columnStyle: { paddingHorizontal: (width - contentWidth) / 2 },
    contentWidth,
    isNarrow,
    topInset: Math.max(safeArea.top + (isNarrow ? 4 : 12), 12),
    bottomInset: Math.max(safeArea.bottom + 4, 12),
  };
}
