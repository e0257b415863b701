import type { Clock } from '@/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeBilling, type FakeBilling, type FakeSubscription } from './billing.fake';

const SUBSCRIPTION_STORAGE_KEY = 'dev.subscription';

/** A fake store that remembers its subscription across restarts, as a store account does. */
export async function createPersistentFakeBilling(clock: Clock): Promise<FakeBilling> {
  const storedJson = await AsyncStorage.getItem(SUBSCRIPTION_STORAGE_KEY);
  return createFakeBilling(clock, {
    initialSubscription: JSON.parse(storedJson ?? 'null') as FakeSubscription | null,
    onSubscriptionChange: (subscription) => {
      AsyncStorage.setItem(SUBSCRIPTION_STORAGE_KEY, JSON.stringify(subscription)).catch(
        console.error,
      );
    },
  });
}
