import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time/units';
import { achievements } from '@/services/storage/schema/achievements';
import { sessions } from '@/services/storage/schema/sessions';
import { createTestServices } from '@/tests/support/create-test-services';
import { readRows } from '@/tests/support/fixtures';
import { advanceClock, pressControl, renderApp, resumeAppAt } from '@/tests/support/render-app';

async function startFirstSession(workMin: number) {
  const services = await createTestServices();
  await services.preferences.update('timer', { workMin });
  await renderApp(services);
  await pressControl('Start');
  await pressControl('Turn on notifications');
  return services;
}

test('acceptance 1: the timer saves a session', async () => {
  const services = await startFirstSession(1);

  await advanceClock(MINUTE_MS);

  expect(await readRows(services, sessions)).toMatchObject([{ actualMin: 1 }]);
  expect(screen.getByLabelText('1 session today')).toBeOnTheScreen();
  expect(await readRows(services, achievements)).toMatchObject([{ code: 'first_session' }]);
});

test('acceptance 2: skipping saves nothing', async () => {
  const services = await startFirstSession(25);
  await advanceClock(MINUTE_MS);

  await pressControl('Skip');
  await resumeAppAt('2027-02-01T11:00');

  expect(screen.getByText('Short break')).toBeOnTheScreen();
  expect(await readRows(services, sessions)).toEqual([]);
});

test('acceptance 3: a phase that ends in the background notifies and is complete on return', async () => {
  const services = await startFirstSession(25);
  expect(services.notifications.getPending()).toMatchObject([
    { title: 'Session complete', fireAt: Date.parse('2027-02-01T10:25') },
  ]);

  await resumeAppAt('2027-02-01T10:40');

  expect(screen.getByText('Session saved')).toBeOnTheScreen();
  expect(screen.getByText('Short break')).toBeOnTheScreen();
});
