import { router } from 'expo-router';

import type { PremiumLimit } from '@/lib/premium/limits';

/** Returns to the previous screen, or to Focus when a deep link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openPaywall(reason?: PremiumLimit): void {
  router.navigate({ pathname: '/paywall', params: reason ? { reason } : {} });
}
