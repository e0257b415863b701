import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { BillingProduct } from '@/services/interfaces/billing';

type Period = BillingProduct['period'];

type Props = {
  /** Undefined while the prices load. */
  products: BillingProduct[] | undefined;
  selectedPeriod: Period;
  onSelect: (period: Period) => void;
};

export const PERIOD_TEXT = {
  yearly: { title: 'Yearly', unit: 'a year' },
  monthly: { title: 'Monthly', unit: 'a month' },
};

const PERIODS: Period[] = ['yearly', 'monthly'];

export function PlanPicker({ products, selectedPeriod, onSelect }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.row}>
      {PERIODS.map((period) => {
        const price = products?.find((product) => product.period === period)?.price;
        if (products && price === undefined) return null;
        const { title, unit } = PERIOD_TEXT[period];
        const isSelected = period === selectedPeriod;
        return (
          <PressableScale
            key={period}
            role="radio"
            aria-label={`${title}, ${price ? `${price} ${unit}` : 'loading price'}`}
            aria-checked={isSelected}
            onPress={() => onSelect(period)}
            style={[styles.plan, isSelected && styles.selected]}
          >
            <View style={styles.titleRow}>
              <AppText variant="callout" maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'text' : 'textSecondary'}
              />
            </View>
            {price ? (
              <AppText variant="heading">{price}</AppText>
            ) : (
              <View style={styles.pricePlaceholder} />
            )}
            <AppText variant="caption" color="textSecondary">
              {unit}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 8, marginVertical: 4 },
  plan: {
    flex: 1,
    padding: 15,
    borderRadius: RADIUS.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { padding: 14, borderWidth: 2, borderColor: colors.primary },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 4,
  },
  pricePlaceholder: {
    width: 76,
    height: 20,
    marginVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.surfaceRaised,
  },
}));
