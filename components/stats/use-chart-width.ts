import { usePageLayout } from '@/components/ui/use-page-layout';

const PANEL_PADDING_AND_BORDER = 17;

/** The width inside a `Panel`. Computing it, unlike measuring it, draws charts in the first frame. */
export function useChartWidth(): number {
  return usePageLayout().contentWidth - 2 * PANEL_PADDING_AND_BORDER;
}
