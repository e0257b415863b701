import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { MINUTE_MS } from '@/lib/time/units';
import { readTimer } from '@/services/storage/queries/timer';
import { exams } from '@/services/storage/schema/exams';
import { setSubjectArchived } from '@/services/use-cases/subjects';
import { createTestServices } from '@/tests/support/create-test-services';
import { insertExam, insertSubjectWithCards } from '@/tests/support/exam-fixtures';
import {
  failNextStatement,
  insertSession,
  insertSubject,
  readRows,
} from '@/tests/support/fixtures';
import {
  advanceClock,
  enterText,
  getPathname,
  pressControl,
  renderApp,
} from '@/tests/support/render-app';

describe('list', () => {
  test('the empty list still leads to the Diary', async () => {
    await renderApp(await createTestServices(), '/goals');

    expect(screen.getByText('No exams yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Diary/ })).toBeOnTheScreen();
  });

  test('an exam moves to Completed at midnight', async () => {
    const services = await createTestServices({ now: '2027-02-11T23:59' });
    await insertExam(services, { examDate: '2027-02-11' });
    await renderApp(services, '/goals');

    await advanceClock(MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Final, 11 Feb, completed' })).toBeOnTheScreen();
  });

  test('earlier completed exams show on request', async () => {
    const services = await createTestServices();
    for (const day of [11, 12, 13, 14]) await insertExam(services, { examDate: `2027-02-${day}` });
    services.clock.setTime('2027-03-01T10:00');
    await renderApp(services, '/goals');

    await pressControl('Show earlier exams');

    expect(screen.getAllByRole('button', { name: /completed$/ })).toHaveLength(4);
  });

  test('with large text, a later exam leaves out its thumbnail', async () => {
    const services = await createTestServices();
    for (const day of [11, 12]) await insertExam(services, { examDate: `2027-02-${day}` });
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });

    await renderApp(services, '/goals');

    expect(screen.getAllByTestId('climber', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('Focus counts down to the nearest exam', async () => {
    const services = await createTestServices();
    await insertExam(services, { name: 'Resit', examDate: '2027-06-01' });
    await insertExam(services, { name: 'Final', examDate: '2027-02-11' });

    await renderApp(services, '/');

    expect(screen.getByRole('button', { name: '10 days to Final' })).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('saving an empty form reports each field', async () => {
    await renderApp(await createTestServices(), '/exams/new');

    await pressControl('Save exam');

    expect(screen.getByText('Give your exam a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the day of your exam.')).toBeOnTheScreen();
  });

  test('a day before today cannot be chosen', async () => {
    await renderApp(await createTestServices({ now: '2027-02-10T10:00' }), '/exams/new');

    await pressControl('Choose a date');

    expect(screen.getByRole('radio', { name: 'Tuesday 9 February 2027' })).toBeDisabled();
  });

  test('an open month grid moves today’s outline at midnight', async () => {
    await renderApp(await createTestServices({ now: '2027-02-10T23:59' }), '/exams/new');
    await pressControl('Choose a date');

    await advanceClock(MINUTE_MS);

    expect(screen.getByRole('radio', { name: 'Wednesday 10 February 2027' })).toBeDisabled();
    expect(screen.UNSAFE_getByProps({ isOutlined: true }).props.text).toBe('11');
  });

  test('the month grid starts on the first weekday of the device', async () => {
    const services = await createTestServices();
    jest.spyOn(services.locale, 'getFirstWeekday').mockReturnValue(0);
    await renderApp(services, '/exams/new');

    await pressControl('Choose a date');

    const weekdays = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
    expect(weekdays[0]).toHaveTextContent('Sun');
  });

  test('a date ten years ahead takes four taps', async () => {
    await renderApp(await createTestServices(), '/exams/new');
    await pressControl('Choose a date');

    await pressControl('February 2027, choose month and year');
    await pressControl('2037', 'radio');
    await pressControl('January 2037', 'radio');
    await pressControl('Saturday 31 January 2037', 'radio');

    expect(screen.getByText('Sat 31 January 2037')).toBeOnTheScreen();
  });

  test('a completed exam can be renamed', async () => {
    const services = await createTestServices();
    const examId = await insertExam(services, { examDate: '2027-02-11' });
    services.clock.setTime('2027-06-01T10:00');
    await renderApp(services, `/exams/${examId}`);
    await pressControl('Edit exam');

    await enterText('Name', 'Passed');
    await pressControl('Save exam');

    expect(screen.getByRole('heading', { name: 'Passed' })).toBeOnTheScreen();
    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  test('a failed save is reported and keeps the typed name', async () => {
    const services = await createTestServices();
    await renderApp(services, `/exams/${await insertExam(services)}/edit`);
    await enterText('Name', 'Resit');

    failNextStatement(services, /^insert into "exams"/);
    await pressControl('Save exam');

    expect(screen.getByText('Couldn’t save the exam. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Resit');
  });

  test('deleting an exam returns to Goals', async () => {
    const services = await createTestServices();
    await renderApp(services, `/exams/${await insertExam(services)}`);
    await pressControl('Edit exam');

    await pressControl('Delete exam');
    await pressControl('Delete');

    expect(await readRows(services, exams)).toEqual([]);
    expect(getPathname()).toBe('/goals');
  });
});

describe('detail', () => {
  test('the figures describe the linked subject', async () => {
    const services = await createTestServices();
    const subjectId = await insertSubjectWithCards(services, 'Law', [{}, { intervalDays: 3 }]);
    const examId = await insertExam(services, { subjectId });
    await insertSession(services, '2027-02-01T11:00', { subjectId, minutes: 85 });

    await renderApp(services, `/exams/${examId}`);

    for (const label of ['10 days to go', '1h 25m studied', '1 session', '50% cards learned']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('the flag appears at midnight on exam day', async () => {
    const services = await createTestServices({ now: '2027-02-10T23:59' });
    await renderApp(services, `/exams/${await insertExam(services, { examDate: '2027-02-11' })}`);

    await advanceClock(MINUTE_MS);

    expect(
      screen.getByLabelText('The climber is at the summit, beside the flag'),
    ).toBeOnTheScreen();
  });

  test('one tap opens Focus with the subject selected', async () => {
    const services = await createTestServices();
    const subjectId = await insertSubject(services, 'Law');
    await renderApp(services, `/exams/${await insertExam(services, { subjectId })}`);

    await pressControl('Focus on Law');

    expect(getPathname()).toBe('/');
    expect(await services.database.read(readTimer)).toMatchObject({ subjectId });
  });

  test('an archived subject is not offered for Focus', async () => {
    const services = await createTestServices();
    const subjectId = await insertSubject(services, 'Law');
    await setSubjectArchived(services, { id: subjectId, archived: true });

    await renderApp(services, `/exams/${await insertExam(services, { subjectId })}`);

    expect(screen.getByRole('button', { name: 'Go to Focus' })).toBeOnTheScreen();
  });

  test('an unknown exam id shows the not-found page', async () => {
    await renderApp(await createTestServices(), '/exams/missing');

    expect(screen.getByText('We can’t find that exam')).toBeOnTheScreen();
  });
});

describe('exam review', () => {
  async function openReviewAndMissOneCard(cardFields: { front: string }[]) {
    const services = await createTestServices();
    const subjectId = await insertSubjectWithCards(services, 'Law', cardFields);
    await renderApp(services, `/exams/${await insertExam(services, { subjectId })}`);
    await pressControl(/^Exam review/);
    await pressControl('Show answer');
    await pressControl(/^Missed/);
  }

  test('a missed card no longer counts as late', async () => {
    await openReviewAndMissOneCard([{ front: 'Tort' }, { front: 'Trust' }]);

    await pressControl('Close');

    expect(screen.getByText('1 card isn’t due before the exam')).toBeOnTheScreen();
  });

  test('Undo from the summary returns to the last card', async () => {
    await openReviewAndMissOneCard([{ front: 'Tort' }]);
    expect(screen.getByText('Exam review done')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByText('Tort')).toBeOnTheScreen();
  });
});
