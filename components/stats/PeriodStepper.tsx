import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

type Props = {
  /** Completes "Previous …" and "Next …". */
  unit: string;
  /** 0 is the current period. */
  offset: number;
  hasEarlierData: boolean;
  onChange: (offset: number) => void;
};

export function PeriodStepper({ unit, offset, hasEarlierData, onChange }: Props): ReactNode {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        variant="plain"
        isRepeatable
        isDisabled={!hasEarlierData}
        onPress={() => onChange(offset + 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        variant="plain"
        isRepeatable
        isDisabled={offset === 0}
        onPress={() => onChange(offset - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', marginRight: -12 },
});
