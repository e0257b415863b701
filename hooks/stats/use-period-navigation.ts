import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { StatsPeriod } from '@/lib/stats/periods';

type NavigationState = { period: StatsPeriod; offset: number; selectedIndex: number | null };

export type PeriodNavigation = NavigationState & {
  setPeriod: (period: StatsPeriod) => void;
  setOffset: (offset: number) => void;
  /** Selects the bar at `index`, or clears the selection if it is already selected. */
  toggleBar: (index: number) => void;
};

/** Which period Stats shows, and which of its bars is selected. */
export function usePeriodNavigation(): PeriodNavigation {
  const { haptics } = useServices();
  const [state, setState] = useState<NavigationState>({
    period: 'week',
    offset: 0,
    selectedIndex: null,
  });
  return {
    ...state,
    setPeriod: (period) => setState({ period, offset: 0, selectedIndex: null }),
    setOffset: (offset) => setState({ ...state, offset, selectedIndex: null }),
    toggleBar: (index) => {
      haptics.play('selection');
      setState({ ...state, selectedIndex: index === state.selectedIndex ? null : index });
    },
  };
}
