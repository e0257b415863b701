import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';

import { formatLocalDate } from '@/lib/time/format-time';
import type { LocalDate } from '@/lib/time/local-date';

import { DatePicker } from './DatePicker';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

type Props = {
  label: string;
  value: LocalDate | null;
  today: LocalDate;
  /** The first and last dates that the user can choose. */
  minDate: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
  /** Shown below the date, such as "In 23 days". */
  subtitle?: string;
  error?: string | null;
};

/** A form row that opens a month grid in a sheet. */
export function DateField({ label, subtitle, error, onChange, ...pickerProps }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value } = pickerProps;

  function handleChange(date: LocalDate): void {
    onChange(date);
    setIsSheetOpen(false);
  }

  return (
    <>
      <RowGroup title={label} error={error}>
        <ListRow
          icon={Calendar}
          title={value === null ? 'Choose a date' : formatLocalDate(value, 'EEE d MMMM yyyy')}
          subtitle={subtitle}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet title={label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <DatePicker {...pickerProps} onChange={handleChange} />
      </Sheet>
    </>
  );
}
