import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time/units';
import { achievements } from '@/services/storage/schema/achievements';
import { letters } from '@/services/storage/schema/letters';
import { saveLetterDraft } from '@/services/use-cases/letter-draft';
import { openLetter } from '@/services/use-cases/letters';
import { createTestServices } from '@/tests/support/create-test-services';
import { failNextStatement, insertSession, readRows } from '@/tests/support/fixtures';
import { LETTER_TEXT, sealTestLetter } from '@/tests/support/letter-fixtures';
import {
  advanceClock,
  enterText,
  getPathname,
  pressControl,
  renderApp,
  waitForIdle,
} from '@/tests/support/render-app';

/** A letter written on 1 February for 2 February, with its badge already celebrated. */
async function createServicesWithLetter(now = '2027-02-01T10:00') {
  const services = await createTestServices();
  const letterId = await sealTestLetter(services, '2027-02-02');
  await services.database.write((connection) =>
    connection.update(achievements).set({ isCelebrated: true }),
  );
  services.clock.setTime(now);
  return { services, letterId };
}

async function fillLetterForm() {
  await enterText('Title', 'Finals');
  await enterText('Letter', 'Keep going.');
  await pressControl('In a month', 'radio');
}

describe('writing', () => {
  test('the draft survives a relaunch', async () => {
    const services = await createTestServices();
    await renderApp(services, '/diary/new');
    await fillLetterForm();

    await renderApp(services, '/diary/new');

    expect(screen.getByLabelText('Letter')).toHaveDisplayValue('Keep going.');
    expect(screen.getByRole('radio', { name: 'In a month' })).toBeChecked();
  });

  test('the Diary offers to continue a closed draft', async () => {
    await renderApp(await createTestServices(), '/diary');
    await pressControl('Write a letter');
    await enterText('Letter', 'Keep going.');

    await pressControl('Close');
    await pressControl('Continue your draft');

    expect(screen.getByLabelText('Letter')).toHaveDisplayValue('Keep going.');
  });

  test('typing runs no SQL statement', async () => {
    const services = await createTestServices();
    await renderApp(services, '/diary/new');
    const runStatement = jest.spyOn(services.sql, 'run');

    await enterText('Letter', 'Keep going.');

    expect(runStatement).not.toHaveBeenCalled();
  });

  test('the form is empty when the stored draft belongs to a sealed letter', async () => {
    const { services, letterId } = await createServicesWithLetter();
    await saveLetterDraft(services, { id: letterId, deliveryDate: null, ...LETTER_TEXT });

    await renderApp(services, '/diary/new');

    expect(screen.getByLabelText('Letter')).toHaveDisplayValue('');
  });

  test('the form is empty when it opens again after sealing', async () => {
    await renderApp((await createServicesWithLetter()).services, '/diary');
    await pressControl('New letter');
    await fillLetterForm();
    await pressControl('Seal letter');
    await pressControl('Seal it');
    await pressControl('Done');

    await pressControl('New letter');

    expect(screen.getByLabelText('Letter')).toHaveDisplayValue('');
  });

  test('sealing an empty form shows an error beside each field', async () => {
    await renderApp(await createTestServices(), '/diary/new');

    await pressControl('Seal letter');

    expect(screen.getByRole('alert', { name: 'Write a few words to yourself.' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Choose the day it arrives.' })).toBeOnTheScreen();
  });

  test('a failed seal is reported and keeps the text', async () => {
    const services = await createTestServices();
    await renderApp(services, '/diary/new');
    await fillLetterForm();
    await pressControl('Seal letter');
    failNextStatement(services);

    await pressControl('Seal it');

    expect(screen.getByText(/^Couldn’t seal the letter/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Letter')).toHaveDisplayValue('Keep going.');
  });

  test('closing asks first when the draft could not be stored', async () => {
    const services = await createTestServices();
    await renderApp(services, '/diary/new');
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));
    await enterText('Letter', 'Keep going.');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a sealed letter', () => {
  test('shows only its date, by deep link too', async () => {
    const { services, letterId } = await createServicesWithLetter();

    await renderApp(services, `/diary/${letterId}`);

    expect(screen.getByText('Sealed until 2 February 2027')).toBeOnTheScreen();
    expect(screen.queryByText(/Secret/, { includeHiddenElements: true })).toBeNull();
  });

  test('can be deleted', async () => {
    const { services } = await createServicesWithLetter();
    await renderApp(services, '/diary');
    await pressControl('2 February 2027, tomorrow');

    await pressControl('Delete letter');
    await pressControl('Delete');

    expect(await readRows(services, letters)).toEqual([]);
    expect(screen.getByText('No letters yet — write one')).toBeOnTheScreen();
  });

  test('unlocks at midnight in the open Diary with notifications denied', async () => {
    const { services } = await createServicesWithLetter('2027-02-01T23:59');
    services.notifications.setPermission({ granted: false, canAskAgain: false });
    await renderApp(services, '/diary');

    await advanceClock(MINUTE_MS);

    expect(screen.getByText('A letter has arrived')).toBeOnTheScreen();
  });
});

test('with notifications denied the Diary links to Settings', async () => {
  const { services } = await createServicesWithLetter();
  services.notifications.setPermission({ granted: false, canAskAgain: false });
  const openSettings = jest.spyOn(services.links, 'openSettings');
  await renderApp(services, '/diary');

  await pressControl('Settings');

  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test.each(['/goals', '/more'])('a delivered letter shows on %s', async (url) => {
  await renderApp((await createServicesWithLetter('2027-02-02T09:00')).services, url);

  expect(screen.getByRole('button', { name: 'Diary, A letter has arrived' })).toBeOnTheScreen();
});

test('the link on Goals shows no status until the letters have been read', async () => {
  const { services } = await createServicesWithLetter('2027-02-02T10:00');
  failNextStatement(services, /^select count\(\*\) filter .* from "letters"/);

  await renderApp(services, '/goals');

  expect(screen.getByRole('button', { name: /^Diary,\s*$/ })).toBeOnTheScreen();
});

test('the deletion message of an opened letter does not start with its title', async () => {
  const { services, letterId } = await createServicesWithLetter('2027-02-02T10:00');
  await openLetter(services, letterId);
  await renderApp(services, `/diary/${letterId}`);

  await pressControl('Delete letter');

  expect(screen.getByText(`You’ll lose “${LETTER_TEXT.title}” for good.`)).toBeOnTheScreen();
});

test('tapping the notification opens the letter’s page', async () => {
  const { services, letterId } = await createServicesWithLetter('2027-02-02T07:59');
  await renderApp(services);
  const [notification] = services.notifications.getPending();

  services.clock.setTime('2027-02-02T08:00');
  await act(async () => services.notifications.tapNotification(notification?.href ?? ''));
  await waitForIdle();

  expect(getPathname()).toBe(`/diary/${letterId}`);
});

test('an opened letter shows when it was written and the time studied since', async () => {
  const { services, letterId } = await createServicesWithLetter('2027-02-02T09:00');
  await insertSession(services, '2027-02-01T12:00', { minutes: 85 });
  await openLetter(services, letterId);

  await renderApp(services, `/diary/${letterId}`);

  expect(screen.getByText('1 February 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('1h 25m studied')).toBeOnTheScreen();
});

test('a link to a missing letter explains itself', async () => {
  await renderApp(await createTestServices(), '/diary/missing');

  expect(screen.getByText('We can’t find that letter')).toBeOnTheScreen();
});

test('the reminder shows its next time after it is turned on and changed', async () => {
  await renderApp(await createTestServices(), '/reminder');
  await pressControl('Remind me to study', 'switch');
  await pressControl('Turn on notifications');

  await pressControl('Increase Hour');
  await pressControl('Increase Minute');

  expect(screen.getByText('Next: today at 19:05')).toBeOnTheScreen();
});
