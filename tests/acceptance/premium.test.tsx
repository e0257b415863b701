import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time/units';
import { sessions } from '@/services/storage/schema/sessions';
import { addWallpaper } from '@/services/use-cases/wallpapers';
import { insertTestDeck } from '@/tests/support/card-fixtures';
import { createTestServices } from '@/tests/support/create-test-services';
import { insertSession, readRows } from '@/tests/support/fixtures';
import { advanceClock, getPathname, pressControl, renderApp } from '@/tests/support/render-app';

const BUY_YEARLY = 'Buy for $19.99 a year';

test('acceptance 10: a purchase unlocks Month stats', async () => {
  const services = await createTestServices({ now: '2027-02-20T10:00' });
  await insertSession(services, '2027-02-01T10:00', { minutes: 25 });
  await insertSession(services, '2027-02-19T10:00', { minutes: 50 });
  await insertSession(services, '2027-01-10T10:00', { minutes: 30 });
  await renderApp(services, '/stats');
  await pressControl('Month, Premium', 'radio');
  await pressControl('Unlock Month');

  await pressControl(BUY_YEARLY);

  expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
  expect(screen.getAllByText('1h 15m')[0]).toBeOnTheScreen();
});

test('acceptance 10: a purchase unlocks all sounds', async () => {
  const services = await createTestServices();
  await renderApp(services, '/sounds');
  await pressControl('Lo-fi, Premium');

  await pressControl(BUY_YEARLY);

  const playedSoundIds = [];
  for (const name of ['Lo-fi', 'White noise', 'Rain café']) {
    await pressControl(name, 'switch');
    playedSoundIds.push(services.audio.getPlayingSoundId());
  }
  expect(playedSoundIds).toEqual(['lofi', 'whiteNoise', 'rainCafe']);
});

test('acceptance 10: a purchase unlocks unlimited wallpapers', async () => {
  const services = await createTestServices();
  await addWallpaper(services);
  await renderApp(services, '/clock');
  await pressControl('Clock options');
  await pressControl('Add wallpaper');

  await pressControl(BUY_YEARLY);
  await pressControl('Add wallpaper');
  await pressControl('Add wallpaper');

  expect(screen.getByRole('radio', { name: 'Wallpaper 3' })).toBeChecked();
});

test.each(['/stats', '/cards'])(
  'acceptance 10: a purchase removes the banner from %s',
  async (pathname) => {
    const services = await createTestServices();
    await insertTestDeck(services);
    await renderApp(services, pathname);
    await pressControl(/^Go Premium/);

    await pressControl(BUY_YEARLY);

    expect(getPathname()).toBe(pathname);
    expect(screen.queryByText(/^Go Premium/)).toBeNull();
  },
);

test('acceptance 11: offline, the Paywall says "Connect to buy" and the timer still works', async () => {
  const services = await createTestServices();
  services.billing.setMode('offline');
  services.notifications.setPermission({ granted: true, canAskAgain: false });
  await renderApp(services, '/paywall');
  expect(screen.getByText('Connect to buy')).toBeOnTheScreen();

  await pressControl('Close');
  await pressControl('Start');
  await advanceClock(25 * MINUTE_MS);

  expect(await readRows(services, sessions)).toMatchObject([{ actualMin: 25 }]);
});
