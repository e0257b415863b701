import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';
import { sessions } from '@/services/storage/schema/sessions';
import { updateTimer } from '@/services/use-cases/timer';
import { createTestServices } from '@/tests/support/create-test-services';
import { failNextStatement, readRows } from '@/tests/support/fixtures';
import {
  advanceClock,
  getPathname,
  pressControl,
  renderApp,
  resumeAppAt,
  waitForIdle,
} from '@/tests/support/render-app';
import { createRunningTimer, describeTimer } from '@/tests/support/timer';

async function renderOneMinuteTimer(url = '/') {
  const services = await createRunningTimer({ workMin: 1 });
  await renderApp(services, url);
  return services;
}

describe('end of a phase', () => {
  test('on another screen it plays the chime and the haptic and shows a message', async () => {
    const services = await renderOneMinuteTimer('/subjects');
    const playHaptic = jest.spyOn(services.haptics, 'play');

    await advanceClock(MINUTE_MS);

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
    expect(services.audio.state.chimeCount).toBe(1);
    expect(playHaptic.mock.calls).toEqual([['success']]);
  });

  test('it is announced on a screen outside the main navigator', async () => {
    await renderOneMinuteTimer();
    await act(async () => router.navigate('/restore'));

    await advanceClock(MINUTE_MS);

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });

  test('the message waits on another screen and can start the break', async () => {
    const services = await renderOneMinuteTimer('/subjects');
    await advanceClock(MINUTE_MS);
    await advanceClock(MINUTE_MS);

    await pressControl('Start break');

    expect(await describeTimer(services)).toBe('shortBreak running 05:00');
    expect(screen.queryByText('Session complete')).toBeNull();
  });

  test('phases that ended in the background are reported without the chime', async () => {
    const services = await createRunningTimer({ autoStart: true });
    await renderApp(services, '/subjects');

    await resumeAppAt('2027-02-01T18:00');

    expect(screen.getByText('4 sessions saved')).toBeOnTheScreen();
    expect(services.audio.state.chimeCount).toBe(0);
  });

  test('ticks in the background leave the notification pending', async () => {
    const services = await renderOneMinuteTimer();
    await act(async () => services.lifecycle.setForeground(false));

    await advanceClock(MINUTE_MS);

    expect(services.notifications.getPending()).toHaveLength(1);
  });

  test('a tick, a foreground and a notification tap together save one session', async () => {
    const services = await renderOneMinuteTimer();
    services.clock.setTime('2027-02-01T10:01');

    await act(async () => {
      jest.advanceTimersByTime(SECOND_MS);
      services.lifecycle.setForeground(true);
      services.notifications.tapNotification('/');
    });
    await waitForIdle();

    expect(await readRows(services, sessions)).toHaveLength(1);
  });

  test('a failed write is reported and then repeated', async () => {
    const services = await renderOneMinuteTimer();
    failNextStatement(services, /^insert into "sessions"/);

    await advanceClock(MINUTE_MS);
    expect(screen.getByText(/^Couldn’t save yet/)).toBeOnTheScreen();

    await advanceClock(SECOND_MS);
    expect(screen.getByLabelText('1 session today')).toBeOnTheScreen();
  });
});

describe('achievements', () => {
  test('an achievement is celebrated once', async () => {
    const services = await renderOneMinuteTimer();
    await advanceClock(MINUTE_MS);
    expect(screen.getByText('First session')).toBeOnTheScreen();

    await advanceClock(10 * SECOND_MS);
    await renderApp(services);

    expect(screen.queryByText('First session')).toBeNull();
  });

  test('a celebration waits until the review closes', async () => {
    await renderOneMinuteTimer('/review');

    await advanceClock(MINUTE_MS);
    expect(screen.queryByText('First session')).toBeNull();

    await act(async () => router.back());
    await waitForIdle();
    expect(screen.getByText('First session')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('the first Start runs the timer and explains the request', async () => {
    const services = await createTestServices();
    await renderApp(services);

    await pressControl('Start');

    expect(screen.getByText('Know when time’s up')).toBeOnTheScreen();
    expect(await describeTimer(services)).toBe('work running 25:00');
  });

  test('a denial offers a link to Settings', async () => {
    const services = await createTestServices();
    const openSettings = jest.spyOn(services.links, 'openSettings');
    services.notifications.setPromptAnswer(false);
    await renderApp(services);
    await pressControl('Start');

    await pressControl('Turn on notifications');
    await pressControl('Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('a later Start neither asks nor says again that they are off', async () => {
    await renderApp(await createTestServices());
    await pressControl('Start');
    await pressControl('Not now');
    await advanceClock(10 * SECOND_MS);

    await pressControl('Pause');
    await pressControl('Resume');

    expect(screen.queryByText(/^(Notifications are off|Know when)/)).toBeNull();
  });

  test('a launch rebuilds notifications that the system dropped', async () => {
    const services = await createTestServices();
    const { notifications } = services;
    const replacePending = async () => undefined;
    await updateTimer(
      { ...services, notifications: { ...notifications, replacePending } },
      { type: 'start' },
    );

    await renderApp(services);

    expect(notifications.getPending()).toHaveLength(1);
  });

  test.each([
    ['another tab', ['/more']],
    ['a screen above another tab', ['/more', '/subjects']],
  ])('a tap from %s returns to Focus', async (_, hrefs) => {
    const services = await renderOneMinuteTimer();
    for (const href of hrefs) await act(async () => router.navigate(href));

    await act(async () => services.notifications.tapNotification('/'));
    await waitForIdle();

    expect(getPathname()).toBe('/');
    expect(router.canDismiss()).toBe(false);
  });

  test('the tap that launched the app opens its route', async () => {
    const services = await createTestServices();
    services.notifications.tapNotification('/subjects');

    await renderApp(services);

    expect(getPathname()).toBe('/subjects');
  });
});
