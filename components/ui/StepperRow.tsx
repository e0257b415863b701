import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { IntegerRange } from '@/lib/preferences/create-integer-schema';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { PressableScale } from './PressableScale';

type Props = {
  title: string;
  value: number;
  range: IntegerRange;
  step?: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
};

type StepButtonProps = {
  label: string;
  icon: typeof Plus;
  isDisabled: boolean;
  onStep: () => void;
};

const REPEAT_INTERVAL_MS = 70;

/** Steps once on a press, and repeatedly while held. */
function StepButton({ label, icon, isDisabled, onStep }: StepButtonProps): ReactNode {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(() => (isDisabled ? setIsHeld(false) : onStep()));

  useEffect(() => {
    if (!isHeld) return undefined;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      isRepeatable
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} size={18} />
    </PressableScale>
  );
}

/** A number with "Decrease <title>" and "Increase <title>" buttons, for use in a `RowGroup`. */
export function StepperRow({
  title,
  value,
  range,
  step = 1,
  formatValue,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();

  function handleStep(difference: number): void {
    const newValue = Math.min(Math.max(value + difference, range.min), range.max);
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(formatValue(newValue));
  }

  return (
    <ListRow
      title={title}
      trailing={
        <View style={styles.stepper}>
          <StepButton
            label={`Decrease ${title}`}
            icon={Minus}
            isDisabled={value <= range.min}
            onStep={() => handleStep(-step)}
          />
          <AppText
            variant="callout"
            isCentered
            isTabular
            maxFontSizeMultiplier={1.3}
            style={styles.value}
          >
            {formatValue(value)}
          </AppText>
          <StepButton
            label={`Increase ${title}`}
            icon={Plus}
            isDisabled={value >= range.max}
            onStep={() => handleStep(step)}
          />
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
