import { sql } from 'drizzle-orm';

import { createTestServices } from '@/tests/support/create-test-services';
import { insertSession, insertSubject, readRows } from '@/tests/support/fixtures';

import { subjects } from './schema/subjects';

test('a write that throws leaves nothing behind', async () => {
  const services = await createTestServices();
  await insertSubject(services, 'Law');

  const write = services.database.write(async (connection) => {
    await connection.delete(subjects);
    throw new Error('interrupted');
  });

  await expect(write).rejects.toThrow('interrupted');
  expect(await readRows(services, subjects)).toHaveLength(1);
});

test('overlapping writes run one after another', async () => {
  const services = await createTestServices();

  await Promise.all(['Art', 'Law', 'Maths'].map((name) => insertSubject(services, name)));

  expect(await readRows(services, subjects)).toHaveLength(3);
});

test('a failed task does not block the next one', async () => {
  const { database } = await createTestServices();

  const results = await Promise.allSettled([
    database.read((connection) => connection.values(sql`select * from missing_table`)),
    database.read((connection) => connection.values(sql`select 1`)),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: [[1]] }]);
});

test('the WAL file is limited to 4 MiB after a checkpoint', async () => {
  const { database } = await createTestServices();

  const rows = await database.read((connection) =>
    connection.values(sql`PRAGMA journal_size_limit`),
  );

  expect(rows).toEqual([[4 * 1024 * 1024]]);
});

test('foreign keys are enforced', async () => {
  const services = await createTestServices();

  await expect(
    insertSession(services, '2027-02-01T09:00', { subjectId: 'missing' }),
  ).rejects.toMatchObject({
    cause: { message: 'FOREIGN KEY constraint failed' },
  });
});
