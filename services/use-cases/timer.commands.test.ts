import type { TimerCommand } from '@/lib/timer/timer-commands';
import { readTimer } from '@/services/storage/queries/timer';
import { sessions } from '@/services/storage/schema/sessions';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertSubject, readRows } from '@/tests/support/fixtures';
import {
  createRunningTimer,
  describeTimer,
  listPendingTimes,
  updateTimerAt,
} from '@/tests/support/timer';

import { deleteSubject, setSubjectArchived } from './subjects';
import { updateTimer } from './timer';

/** Skips or resets at `time`, and returns the command that undoes it. */
async function discardPhase(
  services: TestServices,
  type: 'skip' | 'reset',
  time: string,
): Promise<TimerCommand> {
  const discardedTimer = await services.database.read(readTimer);
  await updateTimerAt(services, time, { type });
  return { type: 'undo', discardedTimer, discardedAt: services.clock.now() };
}

async function selectNewSubject(services: TestServices, name: string) {
  const subjectId = await insertSubject(services, name);
  await updateTimer(services, { type: 'selectSubject', subjectId });
  return subjectId;
}

test.each([
  ['pause', 'work paused 20:00'],
  ['reset', 'work stopped 25:00'],
  ['skip', 'shortBreak stopped 05:00'],
] as const)('%s leaves "%s", no notification and no session', async (type, expectedTimer) => {
  const services = await createRunningTimer();

  await updateTimerAt(services, '10:05', { type });
  expect(await listPendingTimes(services)).toEqual([]);

  await updateTimerAt(services, '11:00');
  expect(await describeTimer(services)).toBe(expectedTimer);
  expect(await readRows(services, sessions)).toEqual([]);
});

test('an overnight pause is not study time', async () => {
  const services = await createRunningTimer({}, '2027-02-01T22:00');
  await updateTimerAt(services, '22:10', { type: 'pause' });

  await updateTimerAt(services, '2027-02-02T08:00', { type: 'start' });
  await updateTimerAt(services, '2027-02-02T09:00');

  expect(await readRows(services, sessions)).toMatchObject([
    { endedAt: Date.parse('2027-02-02T08:15'), actualMin: 25, localDate: '2027-02-01' },
  ]);
});

test('a second start does not restart the phase', async () => {
  const services = await createRunningTimer();

  await updateTimerAt(services, '10:05', { type: 'start' });

  expect(await describeTimer(services)).toBe('work running 20:00');
});

describe('extend', () => {
  test('it lengthens actualMin and keeps plannedMin', async () => {
    const services = await createRunningTimer();
    await updateTimerAt(services, '10:20', { type: 'extend' });

    await updateTimerAt(services, '11:00');

    expect(await readRows(services, sessions)).toMatchObject([
      { plannedMin: 25, actualMin: 30, endedAt: Date.parse('2027-02-01T10:30') },
    ]);
  });

  test('it stops at 120 minutes in all', async () => {
    const services = await createRunningTimer({ workMin: 118 });

    await updateTimerAt(services, '10:00', { type: 'extend' });
    await updateTimerAt(services, '10:00', { type: 'extend' });

    expect(await describeTimer(services)).toBe('work running 120:00');
  });
});

describe('skip', () => {
  test('skipping the last work phase of a cycle leads to a short break', async () => {
    const services = await createRunningTimer({ autoStart: true, longEvery: 2 });

    await updateTimerAt(services, '10:40', { type: 'skip' });

    expect(await describeTimer(services)).toBe('shortBreak running 05:00');
    expect(await services.database.read(readTimer)).toMatchObject({ cycleSessionCount: 1 });
  });

  test('skipping a long break starts a new cycle', async () => {
    const services = await createRunningTimer({ autoStart: true, longEvery: 2 });

    await updateTimerAt(services, '11:00', { type: 'skip' });

    expect(await services.database.read(readTimer)).toMatchObject({
      phase: 'work',
      cycleSessionCount: 0,
    });
  });
});

describe('undo', () => {
  test.each(['skip', 'reset'] as const)('after %s it resumes with the time left', async (type) => {
    const services = await createRunningTimer();
    const undoCommand = await discardPhase(services, type, '10:05');

    await updateTimerAt(services, '14:00', undoCommand);

    expect(await describeTimer(services)).toBe('work running 20:00');
    expect(await listPendingTimes(services)).toEqual(['14:20']);
  });

  test('it restores a paused phase as paused', async () => {
    const services = await createRunningTimer();
    await updateTimerAt(services, '10:05', { type: 'pause' });

    await updateTimerAt(services, '10:07', await discardPhase(services, 'reset', '10:06'));

    expect(await describeTimer(services)).toBe('work paused 20:00');
  });

  test('it cannot bring back a phase that has since been saved', async () => {
    const services = await createRunningTimer();
    const undoCommand = await discardPhase(services, 'skip', '10:24');
    await updateTimerAt(services, '10:24', undoCommand);

    await updateTimerAt(services, '10:25', undoCommand);
    await updateTimerAt(services, '11:00');

    expect(await readRows(services, sessions)).toHaveLength(1);
  });
});

describe('subject', () => {
  test('a timer that has never been used selects the first subject', async () => {
    const services = await createTestServices();
    const subjectId = await insertSubject(services, 'Law');

    expect(await services.database.read(readTimer)).toMatchObject({ subjectId });
  });

  test('a session takes the subject selected when it reaches zero', async () => {
    const services = await createRunningTimer();
    await selectNewSubject(services, 'Law');
    const subjectId = await selectNewSubject(services, 'Art');

    services.clock.setTime('2027-02-01T10:26');
    await selectNewSubject(services, 'Music');

    expect(await readRows(services, sessions)).toMatchObject([{ subjectId }]);
  });

  test('a session whose subject was deleted is saved without one', async () => {
    const services = await createRunningTimer();
    await deleteSubject(services, await selectNewSubject(services, 'Law'));

    await updateTimerAt(services, '10:25');

    expect(await readRows(services, sessions)).toMatchObject([{ subjectId: null }]);
  });

  test('an archived subject keeps the session under way and is then deselected', async () => {
    const services = await createRunningTimer();
    const subjectId = await selectNewSubject(services, 'Law');
    await setSubjectArchived(services, { id: subjectId, archived: true });

    await updateTimerAt(services, '10:25');

    expect(await readRows(services, sessions)).toMatchObject([{ subjectId }]);
    expect(await services.database.read(readTimer)).toMatchObject({ subjectId: null });
  });
});
