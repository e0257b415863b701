import { createTestServices } from '@/tests/support/create-test-services';
import { insertExam } from '@/tests/support/exam-fixtures';

import { getGoalList } from './exams';

async function readGoalList(examDates: string[], today: string, completedLimit: number) {
  const services = await createTestServices();
  for (const examDate of examDates) await insertExam(services, { examDate });
  return services.database.read((connection) => getGoalList(connection, today, completedLimit));
}

test('upcoming exams start with today and are nearest first', async () => {
  const list = await readGoalList(['2027-05-01', '2027-03-01', '2027-02-28'], '2027-03-01', 3);

  expect(list.upcoming).toMatchObject([{ examDate: '2027-03-01' }, { examDate: '2027-05-01' }]);
});

test('completed exams are most recent first, up to the limit', async () => {
  const list = await readGoalList(['2027-02-10', '2027-02-20', '2027-02-05'], '2027-03-01', 2);

  expect(list).toMatchObject({
    completed: [{ examDate: '2027-02-20' }, { examDate: '2027-02-10' }],
    hasMoreCompleted: true,
  });
});
