import { findNextAchievement } from '@/lib/achievements/achievement-progress';
import { createTestServices } from '@/tests/support/create-test-services';
import { insertSession } from '@/tests/support/fixtures';
import { insertSessions, readNow } from '@/tests/support/stats-fixtures';

import { awardAchievements } from './award-achievements';
import { readAchievementProgress } from './read-achievement-progress';

test('streak progress counts the current streak, not a longer broken one', async () => {
  const services = await createTestServices();
  await insertSessions(services, ['2027-01-20T08:00', '2027-01-21T08:00', '2027-02-01T08:00']);

  const progress = await readNow(services, readAchievementProgress);

  expect(progress.find(({ code }) => code === 'streak_3')).toMatchObject({
    value: 1,
    earnedAt: null,
  });
});

test('the next achievement is the unearned one closest to its target', async () => {
  const services = await createTestServices();
  await insertSession(services, '2027-02-01T01:00', { minutes: 480 });
  await services.database.write((connection) =>
    awardAchievements(connection, 'session', services.clock.now()),
  );

  const progress = await readNow(services, readAchievementProgress);

  expect(findNextAchievement(progress)).toMatchObject({ code: 'hours_10', value: 8 });
});
