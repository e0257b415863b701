import { achievements } from '@/services/storage/schema/achievements';
import { sessions } from '@/services/storage/schema/sessions';
import { failNextStatement, readRows } from '@/tests/support/fixtures';
import {
  createRunningTimer,
  describeTimer,
  listPendingTimes,
  updateTimerAt,
} from '@/tests/support/timer';

import { saveTimerSettings, updateTimer } from './timer';

afterEach(() => {
  jest.restoreAllMocks();
  setTimeZone('Europe/Berlin');
});

describe('completion', () => {
  test('two launches after the end save one session that ended on time', async () => {
    const services = await createRunningTimer();

    await updateTimerAt(services, '14:00');
    await updateTimerAt(services, '14:01');

    expect(await readRows(services, sessions)).toMatchObject([
      {
        startedAt: Date.parse('2027-02-01T10:00'),
        endedAt: Date.parse('2027-02-01T10:25'),
        plannedMin: 25,
        actualMin: 25,
        localDate: '2027-02-01',
        localHour: 10,
        localMinute: 0,
      },
    ]);
  });

  test('a phase with one millisecond left saves nothing', async () => {
    const services = await createRunningTimer();

    expect(await updateTimerAt(services, '10:24:59.999')).toBe(0);
  });

  test('three overlapping updates save one session', async () => {
    const services = await createRunningTimer();

    await Promise.all([1, 2, 3].map(() => updateTimerAt(services, '10:25')));

    expect(await readRows(services, sessions)).toHaveLength(1);
  });

  test('a completed break saves no session', async () => {
    const services = await createRunningTimer();
    await updateTimerAt(services, '10:25', { type: 'start' });

    await updateTimerAt(services, '10:30');

    expect(await readRows(services, sessions)).toHaveLength(1);
    expect(await describeTimer(services)).toBe('work stopped 25:00');
  });

  test('a failed write rolls back, and the retry saves one session and its achievement', async () => {
    const services = await createRunningTimer();
    failNextStatement(services, /^insert into "timer_state"/);
    await expect(updateTimerAt(services, '10:25')).rejects.toThrow();

    await updateTimerAt(services, '10:26');

    expect(await readRows(services, sessions)).toHaveLength(1);
    expect(await readRows(services, achievements)).toMatchObject([{ code: 'first_session' }]);
  });

  test('an update does not wait for notification scheduling', async () => {
    const services = await createRunningTimer();
    jest.spyOn(services.notifications, 'replacePending').mockReturnValue(new Promise(() => {}));

    await updateTimerAt(services, '10:05', { type: 'pause' });

    expect(await describeTimer(services)).toBe('work paused 20:00');
  });
});

describe('auto-start', () => {
  test('in the foreground it reaches the long break after four sessions', async () => {
    const services = await createRunningTimer({ autoStart: true });

    for (const time of ['10:25', '10:30', '10:55', '11:00', '11:25', '11:30', '11:55', '11:56']) {
      await updateTimerAt(services, time);
    }

    expect(await readRows(services, sessions)).toHaveLength(4);
    expect(await describeTimer(services)).toBe('longBreak running 14:00');
  });

  test('in the foreground it continues after the long break', async () => {
    const services = await createRunningTimer({ autoStart: true });

    await updateTimerAt(services, '12:10:01');

    expect(await describeTimer(services)).toBe('work running 24:59');
  });

  test('overnight it saves four sessions and stops', async () => {
    const services = await createRunningTimer({ autoStart: true }, '2027-02-01T22:00');

    await updateTimerAt(services, '2027-02-02T08:00');

    expect(await readRows(services, sessions)).toHaveLength(4);
    expect(await describeTimer(services)).toBe('work stopped 25:00');
  });

  test('it schedules a notification for each phase end of the cycle', async () => {
    const services = await createRunningTimer({ autoStart: true }, '2027-02-01T22:00');

    expect((await listPendingTimes(services)).join(' ')).toBe(
      '22:25 22:30 22:55 23:00 23:25 23:30 23:55 00:10',
    );
  });
});

describe('settings', () => {
  test('a new work length applies from the next work phase', async () => {
    const services = await createRunningTimer();
    services.clock.setTime('2027-02-01T10:10');

    await saveTimerSettings(services, { workMin: 50 });
    expect(await describeTimer(services)).toBe('work running 15:00');

    await updateTimerAt(services, '10:25', { type: 'skip' });
    expect(await describeTimer(services)).toBe('work stopped 50:00');
  });

  test('turning auto-start off cancels the notifications of later phases', async () => {
    const services = await createRunningTimer({ autoStart: true });

    await saveTimerSettings(services, { autoStart: false });

    expect(await listPendingTimes(services)).toEqual(['10:25']);
  });

  test('a cycle length below the completed count gives a long break next', async () => {
    const services = await createRunningTimer({ autoStart: true });
    await updateTimerAt(services, '11:00');

    await saveTimerSettings(services, { longEvery: 2 });
    await updateTimerAt(services, '11:25');

    expect(await describeTimer(services)).toBe('longBreak running 15:00');
  });
});

describe('clock and time zone', () => {
  test('a clock moved back an hour counts down from at most the phase length', async () => {
    const services = await createRunningTimer();

    await updateTimerAt(services, '09:10');
    await updateTimerAt(services, '09:11');

    expect(await describeTimer(services)).toBe('work running 24:00');
    expect(await listPendingTimes(services)).toEqual(['09:35']);
  });

  test('a session resumed after the date was corrected takes the corrected date', async () => {
    const services = await createRunningTimer({}, '2027-02-05T10:00');
    await updateTimerAt(services, '2027-02-05T10:10', { type: 'pause' });

    await updateTimerAt(services, '12:00', { type: 'start' });
    await updateTimerAt(services, '12:15');

    expect(await readRows(services, sessions)).toMatchObject([
      { localDate: '2027-02-01', startedAt: Date.parse('2027-02-01T11:50') },
    ]);
  });

  test('a session keeps the date and hour of the time zone in which it started', async () => {
    setTimeZone('Asia/Tokyo');
    const services = await createRunningTimer({}, '2027-02-02T08:00');

    setTimeZone('America/Los_Angeles');
    services.clock.setTime('2027-02-02T08:00');
    await updateTimer(services, null);

    expect(await readRows(services, sessions)).toMatchObject([
      { localDate: '2027-02-02', localHour: 8 },
    ]);
  });

  test('a phase across the start of daylight saving lasts 25 minutes', async () => {
    const services = await createRunningTimer({}, '2027-03-28T01:50');

    expect(await listPendingTimes(services)).toEqual(['03:15']);
  });
});
