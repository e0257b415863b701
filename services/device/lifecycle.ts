import { AppState } from 'react-native';

import type { Lifecycle } from '@/services/types';

// On iOS, "inactive" means visible but covered, such as by Control Centre or a permission prompt.
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const deviceLifecycle: Lifecycle = {
  isForeground,
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
