import type { View } from 'react-native';

import { PremiumRequiredError } from '@/lib/premium/limits';
import type { StatsPeriod } from '@/lib/stats/periods';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertSession, insertSubject } from '@/tests/support/fixtures';
import { readNow } from '@/tests/support/stats-fixtures';

import { readShareSummary, shareCard } from './share-card';

function readSummary(services: TestServices, period: StatsPeriod) {
  return readNow(services, (connection, now) =>
    readShareSummary(connection, { period, offset: 0, firstWeekday: 1 }, now),
  );
}

test('the top subject is the named subject with the most minutes in the period', async () => {
  const services = await createTestServices();
  const lawId = await insertSubject(services, 'Law');
  const artId = await insertSubject(services, 'Art');
  await insertSession(services, '2027-01-31T08:00', { subjectId: artId, minutes: 120 });
  await insertSession(services, '2027-02-01T05:00', { subjectId: null, minutes: 90 });
  await insertSession(services, '2027-02-01T07:00', { subjectId: artId, minutes: 25 });
  await insertSession(services, '2027-02-01T08:00', { subjectId: lawId, minutes: 50 });

  expect(await readSummary(services, 'week')).toMatchObject({ topSubjectName: 'Law' });
});

test('the month is not read without Premium', async () => {
  expect(await readSummary(await createTestServices(), 'month')).toBeNull();
});

test('the month is not shared without Premium', async () => {
  const sharing = shareCard(await createTestServices(), { view: {} as View, period: 'month' });

  await expect(sharing).rejects.toThrow(PremiumRequiredError);
});
