import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time/units';
import { createTestServices } from '@/tests/support/create-test-services';
import { advanceClock, pressControl, renderApp } from '@/tests/support/render-app';

test('acceptance 9: sessions on 3 consecutive days show a streak of 3 and earn its badge', async () => {
  const services = await createTestServices();
  await services.preferences.update('notifications', { hasAskedPermission: true });
  for (const date of ['2027-02-01', '2027-02-02', '2027-02-03']) {
    services.clock.setTime(`${date}T10:00`);
    await renderApp(services);
    await pressControl('Start');
    await advanceClock(25 * MINUTE_MS);
    await pressControl('Skip');
  }

  await renderApp(services, '/stats');
  expect(screen.getByLabelText('3 current streak')).toBeOnTheScreen();

  await pressControl('Achievements');
  expect(
    screen.getByRole('button', { name: '3-day streak. Earned on 3 February 2027' }),
  ).toBeOnTheScreen();
});
