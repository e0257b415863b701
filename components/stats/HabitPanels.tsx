import { type ReactNode, useState } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { useHourGrid, useYearCalendar } from '@/hooks/stats/use-stats';
import type { LocalDate } from '@/lib/time/local-date';

import { HourHeatmapPanel } from './HourHeatmapPanel';
import { YearPanel } from './YearPanel';

type Props = { firstActivityDate: LocalDate };

/** The Premium charts that do not depend on the selected period. */
export function HabitPanels({ firstActivityDate }: Props): ReactNode {
  const [yearOffset, setYearOffset] = useState(0);
  return (
    <>
      <QueryContent query={useHourGrid()}>
        {(grid) => grid && <HourHeatmapPanel grid={grid} />}
      </QueryContent>
      <QueryContent query={useYearCalendar(yearOffset)}>
        {(calendar) =>
          calendar && (
            <YearPanel
              calendar={calendar}
              firstActivityDate={firstActivityDate}
              onOffsetChange={setYearOffset}
            />
          )
        }
      </QueryContent>
    </>
  );
}
