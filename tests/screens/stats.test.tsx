import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/lib/time/units';
import { createTestServices } from '@/tests/support/create-test-services';
import {
  expirePremium,
  failNextStatement,
  grantPremium,
  insertSession,
} from '@/tests/support/fixtures';
import {
  advanceClock,
  getPathname,
  pressControl,
  renderApp,
  resumeAppAt,
} from '@/tests/support/render-app';
import { createStudyWeek, insertReviews, insertSessions } from '@/tests/support/stats-fixtures';

describe('Stats', () => {
  test('the empty state gives way to "25m" after one session', async () => {
    const services = await createTestServices();
    await renderApp(services, '/stats');
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
    expect(screen.queryByText(/NaN/)).toBeNull();

    await insertSession(services, '2027-02-01T10:00');
    await resumeAppAt('2027-02-01T10:30');

    expect(screen.getByLabelText('1 – 7 February: 25m')).toBeOnTheScreen();
  });

  test('a streak survives midnight with the app open and ends a day later', async () => {
    const services = await createTestServices({ now: '2027-02-01T23:30' });
    await insertSessions(services, ['2027-01-30T12:00', '2027-01-31T12:00', '2027-02-01T12:00']);
    await renderApp(services, '/stats');
    await pressControl('Day', 'radio');

    await advanceClock(HOUR_MS);
    expect(screen.getByLabelText('Today: 0m')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 current streak')).toBeOnTheScreen();

    await resumeAppAt('2027-02-03T09:00');
    expect(screen.getByLabelText('0 current streak')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 best streak')).toBeOnTheScreen();
  });

  test('the week is compared with the same stretch of the week before', async () => {
    await renderApp(await createStudyWeek(), '/stats');

    expect(screen.getByText('+25% vs this time last week')).toBeOnTheScreen();
  });

  test('stepping back stops at the first week with a session', async () => {
    await renderApp(await createStudyWeek(), '/stats');

    await pressControl('Previous week');

    expect(screen.getByLabelText('25 – 31 January: 1h')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  test('tapping a bar shows its figures', async () => {
    await renderApp(await createStudyWeek(), '/stats');

    await pressControl('Monday 1 February, 50m, 1 session', 'checkbox');

    expect(screen.getByLabelText('Monday 1 February: 50m')).toBeOnTheScreen();
  });

  test('a narrow bar also takes taps on the empty hours beside it', async () => {
    await renderApp(await createStudyWeek(), '/stats');

    await pressControl('Day', 'radio');

    expect(screen.getByRole('checkbox', { name: /^09:00/ })).toHaveStyle({ width: 44 });
  });

  test('a selected bar that empties at midnight can still be cleared', async () => {
    const services = await createTestServices({ now: '2027-02-01T23:30' });
    await insertSession(services, '2027-02-01T09:00');
    await renderApp(services, '/stats');
    await pressControl('Day', 'radio');
    await pressControl('09:00 – 10:00, 25m, 1 session', 'checkbox');
    await advanceClock(HOUR_MS);

    await pressControl('09:00 – 10:00, 0m, 0 sessions', 'checkbox');

    expect(screen.getByLabelText('Today: 0m')).toBeOnTheScreen();
  });

  test('reviews show with their period and the share remembered even without sessions', async () => {
    const services = await createTestServices();
    await insertReviews(services, '2027-02-01T09:00', [0, 2, 2, 3]);

    await renderApp(services, '/stats');

    expect(screen.getByText('1 – 7 February · 75% remembered')).toBeOnTheScreen();
  });

  test('a free user sees no subject breakdown', async () => {
    await renderApp(await createStudyWeek(), '/stats');

    expect(screen.getByText('See where your time goes')).toBeOnTheScreen();
    expect(screen.queryByText('Law', { includeHiddenElements: true })).toBeNull();
  });

  test('the locked month leads to the Paywall', async () => {
    await renderApp(await createStudyWeek(), '/stats');
    await pressControl('Month, Premium', 'radio');

    await pressControl('Unlock Month');

    expect(getPathname()).toBe('/paywall');
  });

  test('Premium shows subjects, best hours and study days', async () => {
    const services = await createStudyWeek();
    await grantPremium(services);

    await renderApp(services, '/stats');

    expect(screen.getByLabelText('Law, 50m, 67%')).toBeOnTheScreen();
    expect(screen.getByText('You peak at 09:00')).toBeOnTheScreen();
    expect(screen.getByText('3 study days')).toBeOnTheScreen();
  });

  test('an open month locks when Premium lapses', async () => {
    const services = await createStudyWeek();
    await grantPremium(services);
    await renderApp(services, '/stats');
    await pressControl('Month', 'radio');
    expect(screen.getByLabelText('February 2027: 1h 15m')).toBeOnTheScreen();

    await expirePremium(services);
    await resumeAppAt('2027-02-03T13:00');

    expect(screen.getByRole('button', { name: 'Unlock Month' })).toBeOnTheScreen();
    expect(screen.queryByText('1h 15m')).toBeNull();
  });
});

describe('History', () => {
  test('a session can be given another subject', async () => {
    await renderApp(await createStudyWeek(), '/history');
    await pressControl('No subject, 09:00, 25m');
    await pressControl(/^Change subject/);

    await pressControl('Law', 'radio');

    expect(screen.getByRole('button', { name: 'Law, 09:00, 25m' })).toBeOnTheScreen();
  });

  test('a failed read of the subjects does not label sessions "No subject"', async () => {
    const services = await createStudyWeek();
    const runStatement = services.sql.run;
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    // Focus, beneath History, also reads the subjects, so a single failure would not reach History.
    services.sql.run = (statement, parameters) =>
      statement.includes('from "subjects"')
        ? Promise.reject(new Error('disk I/O error'))
        : runStatement(statement, parameters);

    await renderApp(services, '/history');

    expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();
    expect(screen.queryByText('No subject')).toBeNull();
  });

  test('Undo brings back a deleted session', async () => {
    await renderApp(await createStudyWeek(), '/history');
    await pressControl('Law, 09:00, 50m');
    await pressControl('Delete session');
    expect(screen.queryByRole('button', { name: 'Law, 09:00, 50m' })).toBeNull();

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Law, 09:00, 50m' })).toBeOnTheScreen();
  });

  test('a failed deletion is reported and keeps the session', async () => {
    const services = await createStudyWeek();
    await renderApp(services, '/history');
    await pressControl('Law, 09:00, 50m');
    failNextStatement(services);

    await pressControl('Delete session');

    expect(screen.getByText(/^Couldn’t delete the session/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Law, 09:00, 50m' })).toBeOnTheScreen();
  });
});

test('a badge that is not earned explains what it takes', async () => {
  await renderApp(await createStudyWeek(), '/achievements');

  await pressControl('10 sessions. Not earned yet: 3 of 10');

  expect(screen.getByText('Finish 10 focus sessions.')).toBeOnTheScreen();
});
