import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { IntegerRange } from '@/lib/validation/schemas';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { PressableScale } from './PressableScale';
import { useIsTextLarge } from './use-is-text-large';

type Props = {
  title: string;
  value: number;
  range: IntegerRange;
  step?: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
};

type Direction = -1 | 1;

const REPEAT_INTERVAL_MS = 70;

/**
 * A number with "Decrease <title>" and "Increase <title>" buttons, for use in a `RowGroup`. A held
 * button repeats, and calls `onChange` once on release.
 */
export function StepperRow({
  title,
  value,
  range,
  step = 1,
  formatValue,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const [heldDirection, setHeldDirection] = useState<Direction | null>(null);
  const [repeatCount, setRepeatCount] = useState(0);

  useEffect(() => {
    if (heldDirection === null) return undefined;
    const intervalId = setInterval(() => setRepeatCount((count) => count + 1), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [heldDirection]);

  function getSteppedValue(stepCount: number): number {
    return Math.min(Math.max(value + stepCount * step, range.min), range.max);
  }

  const displayedValue = heldDirection ? getSteppedValue(heldDirection * repeatCount) : value;

  function commitValue(newValue: number): void {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(formatValue(newValue));
  }

  function handleHold(direction: Direction): void {
    setRepeatCount(1);
    setHeldDirection(direction);
  }

  function handleRelease(): void {
    if (heldDirection === null) return;
    setHeldDirection(null);
    commitValue(displayedValue);
  }

  function renderButton(direction: Direction): ReactNode {
    const isDisabled = getSteppedValue(direction) === value;
    return (
      <PressableScale
        aria-label={`${direction === 1 ? 'Increase' : 'Decrease'} ${title}`}
        disabled={isDisabled}
        isRepeatable
        onPress={() => commitValue(getSteppedValue(direction))}
        onLongPress={() => handleHold(direction)}
        onPressOut={handleRelease}
        style={[styles.button, isDisabled && styles.disabled]}
      >
        <Icon icon={direction === 1 ? Plus : Minus} size={18} />
      </PressableScale>
    );
  }

  return (
    <ListRow
      title={title}
      isStacked={isTextLarge}
      trailing={
        <View style={styles.stepper}>
          {renderButton(-1)}
          <AppText variant="callout" isCentered isTabular style={styles.value}>
            {formatValue(displayedValue)}
          </AppText>
          {renderButton(1)}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
  value: { minWidth: 64 },
}));
