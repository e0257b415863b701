import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { useExams } from '@/hooks/goals/use-exams';
import { getDeliveryRange, listDeliveryShortcuts } from '@/lib/letters/delivery';
import { formatRelativeDate } from '@/lib/time/format-relative-date';
import type { LocalDate } from '@/lib/time/local-date';

type Props = {
  value: LocalDate | null;
  today: LocalDate;
  error: string | null;
  onChange: (date: LocalDate) => void;
};

export function DeliveryDateField({ today, ...fieldProps }: Props): ReactNode {
  const { value, onChange } = fieldProps;
  const shortcuts = listDeliveryShortcuts(today, useExams().data ?? []);
  const isUpcoming = value !== null && value > today;
  return (
    <>
      <DateField
        label="Deliver on"
        subtitle={isUpcoming ? `Arrives ${formatRelativeDate(value, today)}` : undefined}
        today={today}
        {...getDeliveryRange(today)}
        {...fieldProps}
      />
      <View role="radiogroup" aria-label="Delivery shortcuts" style={styles.shortcuts}>
        {shortcuts.map(({ id, label, date }) => (
          <Chip key={id} label={label} isSelected={date === value} onPress={() => onChange(date)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
