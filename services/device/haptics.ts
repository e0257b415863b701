import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticKind, Haptics } from '@/services/types';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  play: (kind) => {
    HAPTIC_EFFECTS[kind]().catch(console.error);
  },
};
