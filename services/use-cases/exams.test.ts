import { exams } from '@/services/storage/schema/exams';
import { createTestServices } from '@/tests/support/create-test-services';
import { insertExam } from '@/tests/support/exam-fixtures';
import { insertSubject, readRows } from '@/tests/support/fixtures';

import { saveExam } from './exams';
import { deleteSubject } from './subjects';

test.each(['2027-02-01', '2028-02-29', '2037-02-01'])('%s is accepted', async (examDate) => {
  const services = await createTestServices();

  await insertExam(services, { examDate });

  expect(await readRows(services, exams)).toMatchObject([{ examDate }]);
});

test.each([
  ['2027-01-31', 'Choose today or a later day.'],
  ['2027-02-29', 'Choose the day of your exam.'],
  ['2037-02-02', 'Choose a day within 10 years.'],
])('%s is refused with "%s"', async (examDate, userMessage) => {
  const services = await createTestServices();

  await expect(insertExam(services, { examDate })).rejects.toMatchObject({ userMessage });
});

test('a name of 80 code points is stored trimmed', async () => {
  const services = await createTestServices();

  await insertExam(services, { name: ` ${'𠮷'.repeat(80)} ` });

  expect(await readRows(services, exams)).toMatchObject([{ name: '𠮷'.repeat(80) }]);
});

test.each([
  ['a blank name', '  ', 'Give your exam a name.'],
  ['a name of 81 characters', 'a'.repeat(81), 'Keep it to 80 characters.'],
])('%s is refused', async (_, name, userMessage) => {
  const services = await createTestServices();

  await expect(insertExam(services, { name })).rejects.toMatchObject({ userMessage });
});

test('editing the date keeps createdAt', async () => {
  const services = await createTestServices({ now: '2027-02-01T10:00' });
  const id = await insertExam(services);
  services.clock.setTime('2027-02-05T10:00');

  await saveExam(services, { id, name: 'Final', subjectId: null, examDate: '2027-03-01' });

  expect(await readRows(services, exams)).toMatchObject([
    { examDate: '2027-03-01', createdAt: new Date('2027-02-01T10:00').getTime() },
  ]);
});

test('a completed exam can be renamed without moving its date', async () => {
  const services = await createTestServices();
  const id = await insertExam(services, { examDate: '2027-02-11' });
  services.clock.setTime('2027-06-01T10:00');

  await saveExam(services, { id, name: 'Passed', subjectId: null, examDate: '2027-02-11' });

  expect(await readRows(services, exams)).toMatchObject([
    { name: 'Passed', examDate: '2027-02-11' },
  ]);
});

test('a completed exam cannot move to another past date', async () => {
  const services = await createTestServices();
  const id = await insertExam(services, { examDate: '2027-02-11' });
  services.clock.setTime('2027-06-01T10:00');

  await expect(
    saveExam(services, { id, name: 'Final', subjectId: null, examDate: '2027-02-12' }),
  ).rejects.toMatchObject({ userMessage: 'Choose today or a later day.' });
});

test('deleting a subject unlinks its exam', async () => {
  const services = await createTestServices();
  const subjectId = await insertSubject(services, 'Law');
  await insertExam(services, { subjectId });

  await deleteSubject(services, subjectId);

  expect(await readRows(services, exams)).toMatchObject([{ subjectId: null }]);
});
