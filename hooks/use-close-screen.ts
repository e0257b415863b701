import { useNavigation } from 'expo-router';

/** Leaves the screen with `navigate`, or by going back. */
export type CloseScreen = (navigate?: () => void) => void;

/**
 * For closing a screen after a write, when another screen may be on top. A screen that has closed
 * in the meantime stays closed, and a covered one closes when it is focused again.
 */
export function useCloseScreen(): CloseScreen {
  const navigation = useNavigation();

  // Unlike `router.back`, `navigation.goBack` is synchronous, so a second call sees the new focus.
  function closeScreen(navigate: () => void = navigation.goBack): void {
    if (navigation.isFocused()) navigate();
    else navigation.addListener('focus', () => navigation.isFocused() && navigate());
  }

  return closeScreen;
}
