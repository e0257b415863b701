import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/context/ThemeContext';

// These slide up but are not native modals, which on iOS would cover toasts and sheets.
const MODAL_ROUTE_NAMES = [
  'card/[id]',
  'card/new',
  'decks/[id]/edit',
  'decks/new',
  'diary/new',
  'exams/[id]/edit',
  'exams/[id]/review',
  'exams/new',
  'import',
  'paywall',
  'review',
  'share',
  'subjects/[id]',
  'subjects/new',
];

type GetStackOptions = (screen: { route: { name: string } }) => NativeStackNavigationOptions;

function getRouteAnimation(routeName: string): NativeStackNavigationOptions['animation'] {
  if (routeName === 'clock') return 'fade';
  return MODAL_ROUTE_NAMES.includes(routeName) ? 'slide_from_bottom' : 'default';
}

export function useStackOptions(): GetStackOptions {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return ({ route }) => ({
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    animation: isMotionReduced ? 'none' : getRouteAnimation(route.name),
    animationDuration: 280,
    // From iOS 26 the back swipe starts anywhere by default, and would take over a slider's drag.
    fullScreenGestureEnabled: false,
  });
}
