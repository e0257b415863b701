import fc from 'fast-check';

import { SECOND_MS } from '@/lib/time/units';
import { readTimer } from '@/services/storage/queries/timer';
import { sessions } from '@/services/storage/schema/sessions';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { readRows } from '@/tests/support/fixtures';

import { updateTimer } from './timer';

type Command = 'start' | 'pause' | 'extend' | 'skip' | 'reset';
type Step =
  | { type: Command | 'discardAndUndo' | 'killDuringWrite' }
  | { type: 'wait' | 'killAndWait' | 'moveClockBack'; seconds: number };

const SETTINGS = { workMin: 3, shortMin: 1, longMin: 2, longEvery: 2 };
const PHASE_MINUTES = { work: 3, shortBreak: 1, longBreak: 2 };

/** An independent model: a counter that loses one second at a time and holds no timestamps. */
function createModel(autoStart: boolean) {
  const sessionMinutes: number[] = [];
  let phase: keyof typeof PHASE_MINUTES = 'work';
  let cycleCount = 0;
  let state = { isRunning: false, hasStarted: false, minutes: 3, seconds: 180, secondsAtStart: 0 };

  function enterPhase(newPhase: typeof phase, isRunning: boolean) {
    if (phase === 'longBreak' && newPhase === 'work') cycleCount = 0;
    phase = newPhase;
    const minutes = PHASE_MINUTES[phase];
    const seconds = minutes * 60;
    state = { isRunning, hasStarted: isRunning, minutes, seconds, secondsAtStart: seconds };
  }

  function passSeconds(totalSeconds: number) {
    for (let left = totalSeconds - 1; left >= 0 && state.isRunning; left -= 1) {
      state.seconds -= 1;
      if (state.seconds > 0) continue;
      if (phase === 'work') {
        sessionMinutes.push(state.minutes);
        cycleCount += 1;
        enterPhase(cycleCount === SETTINGS.longEvery ? 'longBreak' : 'shortBreak', autoStart);
      } else {
        enterPhase('work', autoStart && (phase === 'shortBreak' || left <= 5));
      }
    }
  }

  function moveClockBack(seconds: number) {
    if (state.isRunning) state.seconds = Math.min(state.seconds + seconds, state.secondsAtStart);
  }

  function applyCommand(command: Command) {
    if (command === 'start') {
      state = { ...state, isRunning: true, hasStarted: true, secondsAtStart: state.seconds };
    } else if (command === 'pause') {
      state.isRunning = false;
    } else if (command === 'reset') {
      enterPhase(phase, false);
    } else if (command === 'skip') {
      enterPhase(phase === 'work' ? 'shortBreak' : 'work', autoStart && state.isRunning);
    } else if (state.hasStarted) {
      state.minutes += 5;
      state.seconds += 300;
      state.secondsAtStart += 300;
    }
  }

  const isRunning = () => state.isRunning;
  return { sessionMinutes, passSeconds, moveClockBack, applyCommand, isRunning };
}

/** A killed process never commits, so its transaction rolls back. */
async function killDuringWrite(services: TestServices) {
  const runStatement = services.sql.run;
  services.sql.run = (statement, parameters) =>
    statement === 'COMMIT'
      ? Promise.reject(new Error('Process killed'))
      : runStatement(statement, parameters);
  await expect(updateTimer(services, { type: 'skip' })).rejects.toThrow('Process killed');
  services.sql.run = runStatement;
}

async function runStep(services: TestServices, model: ReturnType<typeof createModel>, step: Step) {
  const { clock, database } = services;
  if ('seconds' in step) {
    const isBackward = step.type === 'moveClockBack';
    clock.setTime(clock.now() + (isBackward ? -1 : 1) * step.seconds * SECOND_MS);
    (isBackward ? model.moveClockBack : model.passSeconds)(step.seconds);
    if (step.type === 'killAndWait') await killDuringWrite(services);
    await Promise.all([updateTimer(services, null), updateTimer(services, null)]);
  } else if (step.type === 'killDuringWrite') {
    await killDuringWrite(services);
  } else if (step.type === 'discardAndUndo') {
    const discardedTimer = await database.read(readTimer);
    await updateTimer(services, { type: 'skip' });
    await updateTimer(services, { type: 'undo', discardedTimer, discardedAt: clock.now() });
    if (model.isRunning()) model.applyCommand('start');
  } else {
    await updateTimer(services, { type: step.type });
    model.applyCommand(step.type);
  }
}

const stepArbitrary = fc.oneof<fc.WeightedArbitrary<Step>[]>(
  { weight: 3, arbitrary: fc.constant({ type: 'start' }) },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'pause',
        'extend',
        'skip',
        'reset',
        'discardAndUndo',
        'killDuringWrite',
      ),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom('wait', 'killAndWait', 'moveClockBack'),
      seconds: fc.oneof(fc.integer({ min: 1, max: 240 }), fc.constantFrom(60, 180, 86_400)),
    }),
  },
);

test('any sequence of commands, kills and clock jumps saves one session per completed work phase', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 20 });
  let totalSessionCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.boolean(), stepsArbitrary, async (autoStart, steps) => {
      const services = await createTestServices();
      await services.preferences.update('timer', { ...SETTINGS, autoStart });
      const model = createModel(autoStart);

      for (const step of steps) await runStep(services, model, step);

      const rows = await readRows(services, sessions);
      expect(rows.map(({ actualMin }) => actualMin)).toEqual(model.sessionMinutes);
      for (const { startedAt, endedAt, actualMin } of rows) {
        expect(endedAt - startedAt).toBeGreaterThanOrEqual(actualMin * 60 * SECOND_MS);
      }
      totalSessionCount += rows.length;
    }),
  );

  expect(totalSessionCount).toBeGreaterThan(50);
});
