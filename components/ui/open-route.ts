import { router } from 'expo-router';

/** Opens `href` from any screen. */
export function openRoute(href: string): void {
  // Focus is at the bottom of the stack, where `navigate` would push a second copy of the tabs.
  if (href === '/' && router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
