import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';
import { updateTimer } from '@/services/use-cases/timer';
import { addWallpaper } from '@/services/use-cases/wallpapers';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { grantPremium, insertSubject } from '@/tests/support/fixtures';
import {
  advanceClock,
  getPathname,
  pressBackButton,
  pressControl,
  renderApp,
  resumeAppAt,
} from '@/tests/support/render-app';

let services: TestServices;

async function openClockOptions() {
  await renderApp(services, '/clock');
  await pressControl('Clock options');
}

function getRadio(name: string) {
  return screen.getByRole('radio', { name });
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('the time', () => {
  test('changes exactly at the minute', async () => {
    services.clock.setTime('2027-02-01T10:00:45');
    await renderApp(services, '/clock');

    await advanceClock(15 * SECOND_MS - 1);
    expect(screen.getByRole('img', { name: '10:00' })).toBeOnTheScreen();

    await advanceClock(1);
    expect(screen.getByRole('img', { name: '10:01' })).toBeOnTheScreen();
  });

  test('is correct on return to the app, even after the clock was set back', async () => {
    await renderApp(services, '/clock');
    await resumeAppAt('2027-02-01T08:30');
    expect(screen.getByRole('img', { name: '08:30' })).toBeOnTheScreen();
  });

  test('follows the 24-hour switch', async () => {
    services.clock.setTime('2027-02-01T12:00');
    await openClockOptions();

    await pressControl('24-hour time', 'switch');

    expect(screen.getByRole('img', { name: '12:00 pm' })).toBeOnTheScreen();
  });
});

describe('the display', () => {
  test('stays awake and rotates only until the clock is closed', async () => {
    const setKeepAwake = jest.spyOn(services.display, 'setKeepAwake');
    const setRotationAllowed = jest.spyOn(services.display, 'setRotationAllowed');
    await openClockOptions();

    await pressControl('Close clock');

    expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
    expect(setRotationAllowed.mock.calls).toEqual([[true], [false]]);
  });

  test('returns to portrait beneath the Paywall', async () => {
    const setRotationAllowed = jest.spyOn(services.display, 'setRotationAllowed');
    await openClockOptions();

    await pressControl('Ember, Premium', 'radio');

    expect(setRotationAllowed).toHaveBeenLastCalledWith(false);
  });

  test('is dimmed by its switch', async () => {
    await openClockOptions();
    await pressControl('Dim the clock', 'switch');
    expect(screen.getByTestId('clock-dimmer')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the Android back button', () => {
    test('closes the options before the clock', async () => {
      await openClockOptions();

      await pressBackButton();

      expect(screen.getByRole('button', { name: 'Clock options' })).toBeCollapsed();
    });

    test('closes a Paywall that was opened from the options', async () => {
      await openClockOptions();
      await pressControl('Ember, Premium', 'radio');

      await pressBackButton();

      expect(getPathname()).toBe('/clock');
    });
  });
}

describe('themes', () => {
  test('a chosen theme survives a relaunch', async () => {
    await openClockOptions();
    await pressControl('Paper', 'radio');

    await openClockOptions();

    expect(getRadio('Paper')).toBeChecked();
  });

  test('a locked theme opens the Paywall and is not stored', async () => {
    await openClockOptions();

    await pressControl('Dusk, Premium', 'radio');

    expect(getPathname()).toBe('/paywall');
    expect((await services.preferences.read('clock')).themeId).toBe('charcoal');
  });

  test('a premium theme falls back on a lapse and returns with Premium', async () => {
    await grantPremium(services);
    await openClockOptions();
    await pressControl('Dusk', 'radio');

    services.billing.expireSubscription();
    await resumeAppAt('2027-02-01T11:00');
    expect(getRadio('Charcoal')).toBeChecked();

    services.billing.grantSubscription();
    await resumeAppAt('2027-02-01T12:00');
    expect(getRadio('Dusk')).toBeChecked();
  });
});

describe('wallpapers', () => {
  test('an added wallpaper is selected', async () => {
    await openClockOptions();
    await pressControl('Add wallpaper');
    expect(getRadio('Wallpaper 1')).toBeChecked();
  });

  test('a second free wallpaper opens the Paywall', async () => {
    await addWallpaper(services);
    await openClockOptions();

    await pressControl('Add wallpaper');

    expect(getPathname()).toBe('/paywall');
  });

  test('a deleted wallpaper leaves the picker', async () => {
    await addWallpaper(services);
    await openClockOptions();

    await pressControl('Delete wallpaper');
    await pressControl('Delete');

    expect(screen.queryByRole('radio', { name: 'Wallpaper 1' })).toBeNull();
  });

  test('a missing file falls back to the theme', async () => {
    await addWallpaper(services);
    services.wallpaperFiles.bytesByFileName.clear();

    await openClockOptions();

    expect(getRadio('No wallpaper')).toBeChecked();
  });

  test('a denied permission offers Settings', async () => {
    jest.spyOn(services.photos, 'pickPhoto').mockResolvedValue({ status: 'denied' });
    const openSettings = jest.spyOn(services.links, 'openSettings');
    await openClockOptions();

    await pressControl('Add wallpaper');
    await pressControl('Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('an unreadable photo is explained', async () => {
    jest.spyOn(services.photos, 'pickPhoto').mockRejectedValue(new Error('Decoding failed'));
    await openClockOptions();

    await pressControl('Add wallpaper');

    expect(screen.getByText('Couldn’t open that photo. Try another one.')).toBeOnTheScreen();
  });
});

describe('the timer', () => {
  test('is absent while stopped', async () => {
    await renderApp(services, '/clock');
    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('shows its subject, phase and countdown', async () => {
    const subjectId = await insertSubject(services, 'Chemistry');
    await updateTimer(services, { type: 'selectSubject', subjectId });
    await updateTimer(services, { type: 'start' });
    await renderApp(services, '/clock');

    await advanceClock(90 * SECOND_MS);

    const name = 'Chemistry, Focus, 23 minutes 30 seconds left';
    expect(screen.getByRole('timer', { name })).toBeOnTheScreen();
  });

  test('pauses and resumes', async () => {
    await updateTimer(services, { type: 'start' });
    await renderApp(services, '/clock');

    await pressControl('Pause timer');
    await advanceClock(MINUTE_MS);
    await pressControl('Resume timer');
    await advanceClock(MINUTE_MS);

    expect(screen.getByText('24:00')).toBeOnTheScreen();
  });

  test('shows the end of a phase', async () => {
    await updateTimer(services, { type: 'start' });
    await renderApp(services, '/clock');

    await advanceClock(25 * MINUTE_MS);

    const name = /^Session complete, Short break is next/;
    expect(screen.getByRole('timer', { name })).toBeOnTheScreen();
  });
});
