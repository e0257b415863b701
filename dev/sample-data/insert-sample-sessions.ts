import { addCalendarDays, toLocalDate, toTimestamp } from '@/lib/time/local-date';
import { MINUTE_MS } from '@/lib/time/units';
import type { Connection } from '@/services/interfaces/database';
import { type Session, sessions } from '@/services/storage/schema/sessions';
import { awardAchievements } from '@/services/use-cases/award-achievements';

import { createRandom } from '@/dev/create-random';

const SEMESTER_DAY_COUNT = 120;
const CURRENT_STREAK_DAY_COUNT = 12;
const SESSION_MINUTES = 25;
const SPANISH_LAST_DAY = -70;
const START_HOURS = [8, 9, 10, 11, 14, 16, 19, 20, 21];
const SUBJECT_IDS = ['chemistry', 'chemistry', 'chemistry', 'biology', 'biology', 'calculus'];

/** A semester of sessions up to `now`, with the achievements that they earned along the way. */
export async function insertSampleSessions(connection: Connection, now: number): Promise<void> {
  const getRandom = createRandom(2027);

  function chooseSubjectId(dayOffset: number): string | null {
    const value = getRandom();
    if (value < 0.02) return null;
    if (value < 0.2 && dayOffset < SPANISH_LAST_DAY) return 'spanish';
    return SUBJECT_IDS[Math.floor(getRandom() * SUBJECT_IDS.length)] ?? null;
  }

  function createSession(dayOffset: number, localHour: number): Session {
    const localDate = addCalendarDays(toLocalDate(now), dayOffset);
    const localMinute = Math.floor(getRandom() * 15);
    const startedAt = toTimestamp(localDate, localHour, localMinute);
    return {
      id: `session-${localDate}-${localHour}`,
      subjectId: chooseSubjectId(dayOffset),
      startedAt,
      endedAt: startedAt + SESSION_MINUTES * MINUTE_MS,
      plannedMin: SESSION_MINUTES,
      actualMin: SESSION_MINUTES,
      kind: 'work',
      localDate,
      localHour,
      localMinute,
    };
  }

  for (let dayOffset = 1 - SEMESTER_DAY_COUNT; dayOffset <= 0; dayOffset += 1) {
    const isInStreak = dayOffset > -CURRENT_STREAK_DAY_COUNT;
    if (dayOffset === -CURRENT_STREAK_DAY_COUNT || (!isInStreak && getRandom() < 0.18)) continue;

    const effort = isInStreak ? 0.5 : 0.2;
    const daySessions = START_HOURS.filter(
      (hour) => hour === 20 || (dayOffset === 0 && hour < 10) || getRandom() < effort,
    )
      .map((hour) => createSession(dayOffset, hour))
      .filter(({ endedAt }) => endedAt <= now);
    const lastSession = daySessions.at(-1);
    if (!lastSession) continue;

    await connection.insert(sessions).values(daySessions);
    await awardAchievements(connection, 'session', lastSession.endedAt);
  }
}
