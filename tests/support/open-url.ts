import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { waitForIdle } from './render-app';

/** Navigates within the running app, which keeps its caches, unlike `renderApp`. */
export async function openUrl(url: string) {
  await act(async () => router.navigate(url));
  await waitForIdle();
}
