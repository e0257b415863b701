import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { grantPremium } from '@/tests/support/fixtures';
import {
  getPathname,
  pressControl,
  renderApp,
  resumeAppAt,
  waitForIdle,
} from '@/tests/support/render-app';

let services: TestServices;

function listCheckedSwitchNames() {
  return screen
    .queryAllByRole('switch', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

async function fireSliderEvent(eventName: string, percent: number) {
  fireEvent(screen.getByLabelText('Nature volume'), eventName, percent);
  await waitForIdle();
}

async function lapseWhilePlayingLofi() {
  await grantPremium(services);
  await renderApp(services, '/sounds');
  await pressControl('Lo-fi', 'switch');
  services.billing.expireSubscription();
  await resumeAppAt('2027-02-01T11:00');
}

async function renewPremium() {
  services.billing.grantSubscription();
  await resumeAppAt('2027-02-01T12:00');
}

beforeEach(async () => {
  services = await createTestServices();
});

test('a toggle starts and stops its sound', async () => {
  await renderApp(services, '/sounds');

  await pressControl('Nature', 'switch');
  expect(services.audio.state).toMatchObject({ playingSoundId: 'nature', volume: 0.7 });

  await pressControl('Nature', 'switch');
  expect(services.audio.state.playingSoundId).toBeNull();
});

test('one sound plays at a time', async () => {
  await grantPremium(services);
  await renderApp(services, '/sounds');

  await pressControl('Nature', 'switch');
  await pressControl('Rain café', 'switch');

  expect(listCheckedSwitchNames()).toEqual(['Rain café']);
});

test('a locked sound opens the Paywall and does not play', async () => {
  await renderApp(services, '/sounds');

  await pressControl('Lo-fi, Premium');

  expect([getPathname(), services.audio.state.playingSoundId]).toEqual(['/paywall', null]);
});

test('a drag changes the volume at once and stores it on release', async () => {
  await renderApp(services, '/sounds');
  await pressControl('Nature', 'switch');

  await fireSliderEvent('slidingStart', 70);
  await fireSliderEvent('valueChange', 30);
  expect(services.audio.state.volume).toBe(0.3);
  expect((await services.preferences.read('sound')).nature).toBe(0.7);

  await fireSliderEvent('slidingComplete', 25);
  expect(await services.preferences.read('sound')).toMatchObject({ nature: 0.25, lofi: 0.7 });
});

test('a volume set with a screen reader is used after a relaunch', async () => {
  await renderApp(services, '/sounds');
  await fireSliderEvent('valueChange', 40);

  await renderApp(services, '/sounds');
  await pressControl('Nature', 'switch');

  expect(services.audio.state.volume).toBe(0.4);
});

test('the toggle follows an interruption', async () => {
  await renderApp(services, '/sounds');
  await pressControl('Nature', 'switch');

  act(() => services.audio.setPlayingSoundId(null));
  expect(listCheckedSwitchNames()).toEqual([]);

  act(() => services.audio.setPlayingSoundId('nature'));
  expect(listCheckedSwitchNames()).toEqual(['Nature']);
});

test('a refused start is explained', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(services.audio, 'playAmbient').mockRejectedValue(new Error('Session is busy'));
  await renderApp(services, '/sounds');

  await pressControl('Nature', 'switch');

  expect(screen.getByText(/^Couldn’t play Nature right now/)).toBeOnTheScreen();
});

test('Focus shows what is playing', async () => {
  await renderApp(services, '/sounds');
  await pressControl('Nature', 'switch');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Sounds, playing Nature' })).toBeOnTheScreen();
});

test('a premium sound falls back to Nature on a lapse', async () => {
  await lapseWhilePlayingLofi();
  expect(listCheckedSwitchNames()).toEqual(['Nature']);
});

test('the replaced sound returns with Premium', async () => {
  await lapseWhilePlayingLofi();
  await renewPremium();
  expect(listCheckedSwitchNames()).toEqual(['Lo-fi']);
});

test('a renewal starts nothing once the fallback has been stopped', async () => {
  await lapseWhilePlayingLofi();
  await pressControl('Nature', 'switch');

  await renewPremium();

  expect(listCheckedSwitchNames()).toEqual([]);
});

test('only a swipe from the edge goes back, so that a slider can be dragged', async () => {
  await renderApp(services, '/sounds');
  expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
});
