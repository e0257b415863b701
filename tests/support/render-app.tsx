import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { AppProviders } from '@/components/shell/AppProviders';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

import type { TestServices } from './create-test-services';

const SETTLE_ROUND_COUNT = 5;

let currentServices: TestServices;
let currentRouter: ReturnType<typeof renderRouter>;

/** Lets pending reads, writes and renders finish. The services' clock does not move. */
export async function waitForIdle() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Launches the app on its real routes. Calling it again kills and relaunches the app. */
export async function renderApp(services: TestServices, initialUrl = '/') {
  if (currentServices === services) screen.unmount();
  currentServices = services;
  currentRouter = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitForIdle();
}

export function getPathname() {
  return currentRouter.getPathname();
}

/** Lets `durationMs` pass with the app open: moves the clock, then fires each timer that is due. */
export async function advanceClock(durationMs: number) {
  currentServices.clock.setTime(currentServices.clock.now() + durationMs);
  await act(async () => {
    jest.advanceTimersByTime(durationMs);
  });
  await waitForIdle();
}

/** Backgrounds the app, and returns to it at `localTime`. No timer fires in between. */
export async function resumeAppAt(localTime: string | number) {
  await act(async () => currentServices.lifecycle.setForeground(false));
  await waitForIdle();
  currentServices.clock.setTime(localTime);
  await act(async () => currentServices.lifecycle.setForeground(true));
  await waitForIdle();
}

/** Presses a control, then waits long enough that the next press is not a double tap. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
  await act(async () => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
  await waitForIdle();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

export async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForIdle();
}
