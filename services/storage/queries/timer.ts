import { asc, eq } from 'drizzle-orm';

import type { Countdown } from '@/lib/timer/countdown';
import { INITIAL_TIMER_STATE, type TimerState } from '@/lib/timer/timer-state';
import type { Connection } from '@/services/interfaces/database';
import { subjects } from '@/services/storage/schema/subjects';
import { timerState } from '@/services/storage/schema/timer';

const TIMER_ROW_ID = 1;

/** A timer that has never been used selects the first subject, such as the one from onboarding. */
async function readInitialTimer(connection: Connection): Promise<TimerState> {
  const [subject] = await connection
    .select({ id: subjects.id })
    .from(subjects)
    .where(eq(subjects.archived, false))
    .orderBy(asc(subjects.createdAt))
    .limit(1);
  return { ...INITIAL_TIMER_STATE, subjectId: subject?.id ?? null };
}

export async function readTimer(connection: Connection): Promise<TimerState> {
  const [result] = await connection
    .select({ row: timerState, isSubjectArchived: subjects.archived })
    .from(timerState)
    .leftJoin(subjects, eq(subjects.id, timerState.subjectId));
  if (!result) return readInitialTimer(connection);

  const {
    id: _id,
    phase,
    cycleSessionCount,
    completedPhaseCount,
    savedSessionCount,
    subjectId,
    ...countdownColumns
  } = result.row;
  const countdown = countdownColumns.startedAt === null ? null : (countdownColumns as Countdown);
  // An archived subject keeps the session that is under way, and takes no new one.
  const isSessionUnderWay = phase === 'work' && countdown !== null;
  return {
    phase,
    cycleSessionCount,
    completedPhaseCount,
    savedSessionCount,
    subjectId: result.isSubjectArchived && !isSessionUnderWay ? null : subjectId,
    countdown,
  };
}

export async function writeTimer(
  connection: Connection,
  { countdown, ...columns }: TimerState,
): Promise<void> {
  await connection.delete(timerState);
  await connection.insert(timerState).values({ id: TIMER_ROW_ID, ...columns, ...countdown });
}
