import { decks } from '@/services/storage/schema/cards';
import { exams } from '@/services/storage/schema/exams';
import { subjects } from '@/services/storage/schema/subjects';
import { createTestServices } from '@/tests/support/create-test-services';
import { insertSession, insertSubject, readRows } from '@/tests/support/fixtures';

import { deleteSubject, saveSubject } from './subjects';

test('SQL and markup characters in a name are stored as text', async () => {
  const services = await createTestServices();

  await insertSubject(services, `<b>100%_'; drop table--"`);

  expect(await readRows(services, subjects)).toMatchObject([{ name: `<b>100%_'; drop table--"` }]);
});

test('a duplicate name is refused', async () => {
  const services = await createTestServices();
  await insertSubject(services, 'Économie');

  await expect(insertSubject(services, 'éCONOMIE')).rejects.toMatchObject({
    userMessage: 'You already have a subject called Économie.',
  });
});

test('a subject can be renamed to another case of its own name', async () => {
  const services = await createTestServices();
  const id = await insertSubject(services, 'law');

  await saveSubject(services, { id, name: 'Law', color: '#5B8DEF', icon: 'scales' });

  expect(await readRows(services, subjects)).toMatchObject([{ id, name: 'Law', icon: 'scales' }]);
});

test('a subject with sessions cannot be deleted', async () => {
  const services = await createTestServices();
  const subjectId = await insertSubject(services, 'Law');
  await insertSession(services, '2027-02-01T09:00', { subjectId });

  await expect(deleteSubject(services, subjectId)).rejects.toThrow('sessionCount is 1');
});

test('deleting a subject unlinks its decks and exams', async () => {
  const services = await createTestServices();
  const subjectId = await insertSubject(services, 'Law');
  await services.database.write(async (connection) => {
    await connection.insert(decks).values({ id: 'deck', name: 'Torts', subjectId, createdAt: 0 });
    await connection
      .insert(exams)
      .values({ id: 'exam', name: 'Bar', subjectId, createdAt: 0, examDate: '2027-06-01' });
  });

  await deleteSubject(services, subjectId);

  const linkedRows = [...(await readRows(services, decks)), ...(await readRows(services, exams))];
  expect(linkedRows).toMatchObject([{ subjectId: null }, { subjectId: null }]);
});
