import Slider from '@react-native-community/slider';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

type Props = {
  label: string;
  /** From 0 to 1. */
  volume: number;
  isDisabled: boolean;
  /** Called continuously during a drag. */
  onChange: (volume: number) => void;
  /** Called with the final value. */
  onCommit: (volume: number) => void;
};

const MAX_PERCENT = 100;

export function VolumeSlider({ label, volume, isDisabled, onChange, onCommit }: Props): ReactNode {
  const colors = useColors();
  const isDraggingRef = useRef(false);
  const storedPercent = Math.round(volume * MAX_PERCENT);

  function handleValueChange(percent: number): void {
    onChange(percent / MAX_PERCENT);
    // TalkBack changes the value without a drag, so no completion event follows.
    if (!isDraggingRef.current) onCommit(percent / MAX_PERCENT);
  }

  function handleDragStart(): void {
    isDraggingRef.current = true;
  }

  function handleDragEnd(percent: number): void {
    isDraggingRef.current = false;
    handleValueChange(percent);
  }

  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      <Icon icon={Volume1} color="textSecondary" size={17} />
      <Slider
        accessibilityLabel={label}
        disabled={isDisabled}
        tapToSeek
        step={1}
        maximumValue={MAX_PERCENT}
        value={storedPercent}
        aria-valuenow={storedPercent}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        onValueChange={handleValueChange}
        onSlidingStart={handleDragStart}
        onSlidingComplete={handleDragEnd}
        style={styles.slider}
      />
      <Icon icon={Volume2} color="textSecondary" size={17} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  disabled: { opacity: 0.4 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
