import { exams } from '@/services/storage/schema/exams';
import { letters } from '@/services/storage/schema/letters';
import { sessions } from '@/services/storage/schema/sessions';
import { subjects } from '@/services/storage/schema/subjects';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertExam } from '@/tests/support/exam-fixtures';
import { expectFailureMessage, failThenRetry, pressControls } from '@/tests/support/failed-writes';
import {
  failNextStatement,
  insertSession,
  insertSubject,
  readRows,
} from '@/tests/support/fixtures';
import { sealTestLetter } from '@/tests/support/letter-fixtures';
import { pressControl, renderApp } from '@/tests/support/render-app';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => jest.restoreAllMocks());

describe('a failed write is reported, and a retry', () => {
  test('archives a subject', async () => {
    await renderApp(services, `/subjects/${await insertSubject(services, 'Law')}`);

    await failThenRetry(services, ['Archive subject'], 'Couldn’t update the subject.');

    expect(await readRows(services, subjects)).toMatchObject([{ archived: true }]);
  });

  test('deletes a subject', async () => {
    await renderApp(services, `/subjects/${await insertSubject(services, 'Law')}`);

    await failThenRetry(services, ['Delete subject', 'Delete'], 'Couldn’t delete the subject.');

    expect(await readRows(services, subjects)).toEqual([]);
  });

  test('undoes the deletion of a session', async () => {
    await insertSession(services, '2027-02-01T09:00');
    await renderApp(services, '/history');
    await pressControls([/09:00, 25m$/, 'Delete session']);

    await failThenRetry(services, ['Undo'], 'Couldn’t restore the session.');

    expect(await readRows(services, sessions)).toHaveLength(1);
  });

  test('changes the subject of a session', async () => {
    const subjectId = await insertSubject(services, 'Law');
    await insertSession(services, '2027-02-01T09:00');
    await renderApp(services, '/history');
    async function chooseSubject() {
      await pressControls([/09:00, 25m$/, /^Change subject/]);
      await pressControl('Law', 'radio');
    }
    failNextStatement(services);
    await chooseSubject();
    expectFailureMessage('Couldn’t change the subject.');

    await chooseSubject();

    expect(await readRows(services, sessions)).toMatchObject([{ subjectId }]);
  });

  test('deletes an exam', async () => {
    await renderApp(services, `/exams/${await insertExam(services)}/edit`);

    await failThenRetry(services, ['Delete exam', 'Delete'], 'Couldn’t delete the exam.');

    expect(await readRows(services, exams)).toEqual([]);
  });

  test('opens a letter', async () => {
    const letterId = await sealTestLetter(services, '2027-02-02');
    services.clock.setTime('2027-02-02T10:00');
    await renderApp(services, `/diary/${letterId}`);

    await failThenRetry(services, ['Break the seal'], 'Couldn’t open the letter.');

    expect(await readRows(services, letters)).toMatchObject([{ state: 'opened' }]);
  });

  test('deletes a letter', async () => {
    await renderApp(services, `/diary/${await sealTestLetter(services, '2027-02-02')}`);

    await failThenRetry(services, ['Delete letter', 'Delete'], 'Couldn’t delete the letter.');

    expect(await readRows(services, letters)).toEqual([]);
  });
});
