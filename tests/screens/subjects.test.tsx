import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { subjects } from '@/services/storage/schema/subjects';
import { createTestServices } from '@/tests/support/create-test-services';
import {
  failNextStatement,
  insertSession,
  insertSubject,
  readRows,
} from '@/tests/support/fixtures';
import {
  enterText,
  getPathname,
  pressControl,
  renderApp,
  resumeAppAt,
  waitForIdle,
} from '@/tests/support/render-app';
import { createRunningTimer } from '@/tests/support/timer';

test('an empty list offers to create a subject', async () => {
  await renderApp(await createTestServices(), '/subjects');

  await pressControl('New subject');

  expect(getPathname()).toBe('/subjects/new');
});

test('a saved subject appears in the list', async () => {
  await renderApp(await createTestServices(), '/subjects');
  await pressControl('Add subject');

  await enterText('Name', '  Chemistry ');
  await pressControl('Save subject');

  expect(screen.getByRole('button', { name: 'Chemistry, 0 sessions, 0m' })).toBeOnTheScreen();
});

test('the list shows the total time of each subject', async () => {
  const services = await createTestServices();
  const subjectId = await insertSubject(services, 'Chemistry');
  await insertSession(services, '2027-01-30T10:00', { subjectId, minutes: 60 });
  await insertSession(services, '2027-01-31T10:00', { subjectId, minutes: 25 });

  await renderApp(services, '/subjects');

  expect(screen.getByText('1h 25m')).toBeOnTheScreen();
});

test('a duplicate name is reported beside the field', async () => {
  const services = await createTestServices();
  await insertSubject(services, 'Chemistry');
  await renderApp(services, '/subjects/new');

  await enterText('Name', 'CHEMISTRY');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'You already have a subject called Chemistry.',
  );
});

test('the name of a deleted subject can be used again', async () => {
  const services = await createTestServices();
  await insertSubject(services, 'Law');
  await renderApp(services);
  await act(async () => router.navigate('/subjects'));
  await waitForIdle();
  await pressControl(/^Law/);
  await pressControl('Delete subject');
  await pressControl('Delete');

  await pressControl('Add subject');
  await enterText('Name', 'Law');
  await pressControl('Save subject');

  expect(await readRows(services, subjects)).toMatchObject([{ name: 'Law' }]);
});

test('a double tap on Save creates one subject', async () => {
  const services = await createTestServices();
  await renderApp(services, '/subjects/new');
  await enterText('Name', 'Law');

  const saveButton = screen.getByRole('button', { name: 'Save subject' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitForIdle();

  expect(await readRows(services, subjects)).toHaveLength(1);
});

test('a failed save is reported and keeps the typed name', async () => {
  const services = await createTestServices();
  await renderApp(services, '/subjects/new');
  await enterText('Name', 'Law');

  failNextStatement(services, /^insert into "subjects"/);
  await pressControl('Save subject');

  expect(screen.getByText('Couldn’t save the subject. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Law');
});

test('closing the form asks before discarding typed text', async () => {
  await renderApp(await createTestServices(), '/subjects/new');
  await enterText('Name', 'Law');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Law');
});

test('deleting a subject that has sessions offers to archive it', async () => {
  const services = await createTestServices();
  const subjectId = await insertSubject(services, 'Chemistry');
  await insertSession(services, '2027-01-31T10:00', { subjectId });
  await renderApp(services, `/subjects/${subjectId}`);

  await pressControl('Delete subject');
  await pressControl('Archive');

  expect(await readRows(services, subjects)).toMatchObject([{ name: 'Chemistry', archived: true }]);
});

test('a subject without sessions is deleted after confirmation', async () => {
  const services = await createTestServices();
  await renderApp(services, `/subjects/${await insertSubject(services, 'Chemistry')}`);

  await pressControl('Delete subject');
  await pressControl('Delete');

  expect(await readRows(services, subjects)).toEqual([]);
});

test('an unknown subject id shows the not-found page', async () => {
  await renderApp(await createTestServices(), '/subjects/missing');

  expect(screen.getByText('We can’t find that subject')).toBeOnTheScreen();
});

test('after the picker’s form is closed, a subject created elsewhere is not selected', async () => {
  const services = await createRunningTimer();
  await renderApp(services);
  await pressControl('Subject: No subject');
  await pressControl('New subject');
  await act(async () => router.back());
  await waitForIdle();

  await insertSubject(services, 'Law');
  await resumeAppAt('2027-02-01T10:05');

  expect(screen.getByRole('button', { name: 'Subject: No subject' })).toBeOnTheScreen();
});
