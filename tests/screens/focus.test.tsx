import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { TimerDigits } from '@/components/timer/TimerDigits';
import { TimerRing } from '@/components/timer/TimerRing';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';
import { sessions } from '@/services/storage/schema/sessions';
import { createTestServices } from '@/tests/support/create-test-services';
import { failNextStatement, insertSession, readRows } from '@/tests/support/fixtures';
import {
  advanceClock,
  enterText,
  pressControl,
  renderApp,
  resumeAppAt,
} from '@/tests/support/render-app';
import { createRunningTimer } from '@/tests/support/timer';

function listElements(root: ReactTestInstance) {
  return root.findAll(() => true);
}

describe('timer', () => {
  test('a relaunch during a phase shows the time left and the end time', async () => {
    const services = await createRunningTimer();
    services.clock.setTime('2027-02-01T10:15');

    await renderApp(services);

    expect(screen.getByRole('timer')).toHaveTextContent('10:00');
    expect(screen.getByText('Ends at 10:25')).toBeOnTheScreen();
  });

  test('two relaunches after the end show one session', async () => {
    const services = await createRunningTimer();
    services.clock.setTime('2027-02-01T14:00');

    await renderApp(services);
    await renderApp(services);

    expect(screen.getByLabelText('1 session today')).toBeOnTheScreen();
  });

  test('a running timer runs no statement and stores no preference', async () => {
    const services = await createRunningTimer();
    await renderApp(services);
    const runStatement = jest.spyOn(services.sql, 'run');
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

    for (let tick = 0; tick < 5; tick += 1) await advanceClock(SECOND_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('24:55');
    expect([...runStatement.mock.calls, ...setItem.mock.calls]).toEqual([]);
  });

  test('a tick re-renders only the digits and the ring', async () => {
    await renderApp(await createRunningTimer());
    await advanceClock(SECOND_MS);
    // A component that renders gives its children new props objects.
    const earlierProps = new Set(listElements(screen.root).map(({ props }) => props));

    await advanceClock(SECOND_MS);

    const tickingElements = [TimerDigits, TimerRing].flatMap((component) =>
      listElements(screen.root.findByType(component)),
    );
    const changedElements = listElements(screen.root).filter(
      ({ props }) => !earlierProps.has(props),
    );
    expect(changedElements.length).toBeGreaterThan(0);
    expect(changedElements.filter((element) => !tickingElements.includes(element))).toHaveLength(0);
  });

  test('a press shows its result before the write ends', async () => {
    const services = await createRunningTimer();
    await renderApp(services);
    jest.spyOn(services.sql, 'run').mockReturnValue(new Promise(() => {}));

    await pressControl('Pause');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('a press whose write fails is reported and reverted', async () => {
    const services = await createRunningTimer();
    await renderApp(services);
    failNextStatement(services);

    await pressControl('Pause');

    expect(screen.getByText('Couldn’t update the timer. Please try again.')).toBeOnTheScreen();
    expect(screen.getByText('Ends at 10:25')).toBeOnTheScreen();
  });

  test('a Skip that lands after zero does not skip the break', async () => {
    const services = await createRunningTimer();
    await renderApp(services);
    services.clock.setTime('2027-02-01T10:25');

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Skip' })));
    await advanceClock(SECOND_MS);

    expect(screen.getByText('Short break')).toBeOnTheScreen();
  });

  test.each(['Skip', 'Reset'])('Undo after %s restores the running phase', async (label) => {
    await renderApp(await createRunningTimer());
    await advanceClock(MINUTE_MS);

    await pressControl(label);
    await pressControl('Undo');

    expect(screen.getByRole('timer')).toHaveTextContent('24:00');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('+5 min moves the end time', async () => {
    await renderApp(await createRunningTimer());

    await pressControl('Add 5 minutes');

    expect(screen.getByText('Ends at 10:30')).toBeOnTheScreen();
  });

  test('the countdown continues after the clock moves back an hour', async () => {
    await renderApp(await createRunningTimer());

    await resumeAppAt('2027-02-01T09:10');
    await advanceClock(SECOND_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('24:59');
  });

  test('a subject created from the picker takes the session', async () => {
    const services = await createRunningTimer({ workMin: 1 });
    await renderApp(services);
    await pressControl('Subject: No subject');
    await pressControl('New subject');
    await enterText('Name', 'Law');
    await pressControl('Save subject');

    await advanceClock(MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Subject: Law' })).toBeOnTheScreen();
    expect(await readRows(services, sessions)).toMatchObject([{ subjectId: expect.any(String) }]);
  });
});

describe('today', () => {
  async function renderThreeDayStreak() {
    const services = await createTestServices({ now: '2027-02-01T23:59' });
    for (const date of ['01-30', '01-31', '02-01']) {
      await insertSession(services, `2027-${date}T12:00`);
    }
    await renderApp(services);
  }

  test('a new install shows zeros', async () => {
    await renderApp(await createTestServices());

    expect(screen.getByLabelText('0m of 2h goal')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
  });

  test('at midnight the count restarts and the streak stays', async () => {
    await renderThreeDayStreak();
    expect(screen.getByLabelText('25m of 2h goal')).toBeOnTheScreen();

    await advanceClock(MINUTE_MS);

    expect(screen.getByLabelText('0 sessions today')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();
  });

  test('a missed day ends the streak', async () => {
    await renderThreeDayStreak();

    await resumeAppAt('2027-02-03T09:00');

    expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
  });

  test('a reached goal is shown as met', async () => {
    const services = await createTestServices();
    await insertSession(services, '2027-02-01T07:00', { minutes: 120 });

    await renderApp(services);

    expect(screen.getByLabelText('2h 2h goal met')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  async function openSettings() {
    const services = await createTestServices();
    await renderApp(services);
    await pressControl('Timer settings');
    return services;
  }

  test('a preset sets the length of the stopped timer', async () => {
    await openSettings();

    await pressControl('50 / 10', 'radio');
    await pressControl('Back');

    expect(screen.getByRole('timer')).toHaveTextContent('50:00');
  });

  test('holding a stepper stops at its limit', async () => {
    const services = await openSettings();

    const button = screen.getByRole('button', { name: 'Decrease Short break' });
    fireEvent(button, 'longPress');
    await advanceClock(SECOND_MS);
    await act(async () => fireEvent(button, 'pressOut'));

    expect(await services.preferences.read('timer')).toMatchObject({ shortMin: 1 });
  });

  test('with the daily goal off, Focus shows the time alone', async () => {
    await openSettings();

    await pressControl('Daily goal', 'switch');
    await pressControl('Back');

    expect(screen.getByLabelText('0m focused today')).toBeOnTheScreen();
  });
});
