import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { SectionLabel } from './SectionLabel';

type Segment<Value> = { value: Value; label: string; isLocked?: boolean };

type Props<Value> = {
  /** What a screen reader calls the group. */
  label: string;
  /** Shows `label` above the control. */
  isLabelVisible?: boolean;
  segments: Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  isLabelVisible,
  segments,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {isLabelVisible && <SectionLabel title={label} />}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {segments.map((segment) => {
          const isSelected = segment.value === value;
          const color = isSelected ? 'onPrimary' : 'textSecondary';
          return (
            <PressableScale
              key={segment.value}
              role="radio"
              aria-label={segment.isLocked ? `${segment.label}, Premium` : segment.label}
              aria-checked={isSelected}
              hitSlop={4}
              onPress={() => onChange(segment.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <AppText
                variant="callout"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {segment.label}
              </AppText>
              {segment.isLocked && <Icon icon={Lock} color={color} size={13} />}
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 8 },
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: 36,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  selected: { backgroundColor: colors.primary },
}));
