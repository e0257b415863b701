import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles } from '@/context/ThemeContext';
import {
  addCalendarMonths,
  DAYS_PER_WEEK,
  listMonthGridDates,
  type LocalMonth,
  MONTHS_PER_YEAR,
  toLocalMonth,
} from '@/lib/time/calendar-month';
import { formatLocalDate } from '@/lib/time/format-time';
import type { LocalDate } from '@/lib/time/local-date';

import { AppText } from './AppText';
import { CalendarCell, getColumnWidth } from './CalendarCell';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';

type Props = {
  value: LocalDate | null;
  today: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
};

const MONTH_COLUMN_COUNT = 4;
const WEEKDAY_ROW_HEIGHT = 24;

function formatMonth(month: LocalMonth, pattern = 'MMMM yyyy'): string {
  return formatLocalDate(`${month}-01`, pattern);
}

/** A month grid. Its title switches to a grid of years and months, for a distant date. */
export function DatePicker({ value, today, minDate, maxDate, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { locale } = useServices();
  const [requestedMonth, setRequestedMonth] = useState(toLocalMonth(value ?? minDate));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  const minMonth = toLocalMonth(minDate);
  const maxMonth = toLocalMonth(maxDate);

  function clampMonth(candidate: LocalMonth): LocalMonth {
    if (candidate < minMonth) return minMonth;
    return candidate > maxMonth ? maxMonth : candidate;
  }

  const month = clampMonth(requestedMonth);
  const year = month.slice(0, 4);
  const stepUnit = isChoosingMonth ? 'year' : 'month';

  function stepMonth(direction: 1 | -1): void {
    const monthCount = direction * (isChoosingMonth ? MONTHS_PER_YEAR : 1);
    setRequestedMonth(toLocalMonth(addCalendarMonths(`${month}-01`, monthCount)));
  }

  function handleMonthPress(pressedMonth: LocalMonth): void {
    setRequestedMonth(pressedMonth);
    setIsChoosingMonth(false);
  }

  function renderDays(): ReactNode {
    const dates = listMonthGridDates(month, locale.getFirstWeekday());
    return (
      <>
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <AppText
            key={`weekday-${date}`}
            aria-hidden
            variant="overline"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {formatLocalDate(date, 'EEE')}
          </AppText>
        ))}
        {dates.map((date) =>
          toLocalMonth(date) === month ? (
            <CalendarCell
              // Keyed by day, so that stepping to another month reuses the mounted cells.
              key={date.slice(8)}
              text={formatLocalDate(date, 'd')}
              label={formatLocalDate(date, 'EEEE d MMMM yyyy')}
              columnCount={DAYS_PER_WEEK}
              isSelected={date === value}
              isDisabled={date < minDate || date > maxDate}
              isOutlined={date === today}
              onPress={() => onChange(date)}
            />
          ) : (
            <View key={date} style={styles.emptyCell} />
          ),
        )}
      </>
    );
  }

  function renderYearsAndMonths(): ReactNode {
    const minYear = parseInt(minDate, 10);
    const years = Array.from({ length: parseInt(maxDate, 10) - minYear + 1 }, (_, index) =>
      String(minYear + index),
    );
    const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
      toLocalMonth(addCalendarMonths(`${year}-01-01`, index)),
    );
    return (
      <>
        {years.map((option) => (
          <CalendarCell
            key={option}
            text={option}
            label={option}
            columnCount={MONTH_COLUMN_COUNT}
            isSelected={option === year}
            onPress={() => setRequestedMonth(option + month.slice(4))}
          />
        ))}
        <View style={styles.divider} />
        {months.map((option) => (
          <CalendarCell
            key={option.slice(5)}
            text={formatMonth(option, 'MMM')}
            label={formatMonth(option)}
            columnCount={MONTH_COLUMN_COUNT}
            isSelected={option === month}
            isDisabled={option !== clampMonth(option)}
            onPress={() => handleMonthPress(option)}
          />
        ))}
      </>
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <PressableScale
          aria-label={`${formatMonth(month)}, choose month and year`}
          aria-expanded={isChoosingMonth}
          onPress={() => setIsChoosingMonth(!isChoosingMonth)}
          style={styles.title}
        >
          <AppText aria-live="polite" variant="headline" maxFontSizeMultiplier={1.2}>
            {formatMonth(month)}
          </AppText>
          <View style={isChoosingMonth && styles.flipped}>
            <Icon icon={ChevronDown} color="textSecondary" size={18} />
          </View>
        </PressableScale>
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${stepUnit}`}
          variant="plain"
          isRepeatable
          isDisabled={month === minMonth}
          onPress={() => stepMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={`Next ${stepUnit}`}
          variant="plain"
          isRepeatable
          isDisabled={month === maxMonth}
          onPress={() => stepMonth(1)}
        />
      </View>
      <View role="radiogroup" aria-label={formatMonth(month)} style={styles.grid}>
        {isChoosingMonth ? renderYearsAndMonths() : renderDays()}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { gap: 8 },
  header: { flexDirection: 'row' },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  flipped: { transform: [{ scaleY: -1 }] },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: getColumnWidth(DAYS_PER_WEEK), height: WEEKDAY_ROW_HEIGHT },
  emptyCell: { width: getColumnWidth(DAYS_PER_WEEK), height: MIN_TOUCH_SIZE },
  // As tall as the weekday row, so that the sheet keeps its height in both grids.
  divider: {
    width: '100%',
    height: 2,
    marginVertical: WEEKDAY_ROW_HEIGHT / 2 - 1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
