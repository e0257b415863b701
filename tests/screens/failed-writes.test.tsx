import { screen } from '@testing-library/react-native';

import { cards, decks } from '@/services/storage/schema/cards';
import { exams } from '@/services/storage/schema/exams';
import { letters } from '@/services/storage/schema/letters';
import { sessions } from '@/services/storage/schema/sessions';
import { subjects } from '@/services/storage/schema/subjects';
import { addWallpaper } from '@/services/use-cases/wallpapers';
import { insertTestCard, insertTestDeck } from '@/tests/support/card-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertExam, insertSubjectWithCards } from '@/tests/support/exam-fixtures';
import {
  failNextStatement,
  insertSession,
  insertSubject,
  readRows,
} from '@/tests/support/fixtures';
import { sealTestLetter } from '@/tests/support/letter-fixtures';
import { enterText, getPathname, pressControl, renderApp } from '@/tests/support/render-app';

const DISK_ERROR = new Error('disk is full');

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => jest.restoreAllMocks());

async function pressControls(names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

function expectFailureMessage(message: string) {
  expect(screen.getByText(`${message} Please try again.`)).toBeOnTheScreen();
}

/** Presses `names` with the next SQL write failing, expects `message`, and presses them again. */
async function failThenRetry(names: (string | RegExp)[], message: string) {
  failNextStatement(services);
  await pressControls(names);
  expectFailureMessage(message);
  await pressControls(names);
}

function failNextPreferenceWrite() {
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(DISK_ERROR);
}

describe('a failed write is reported, and a retry', () => {
  test('saves the subject typed during onboarding', async () => {
    services = await createTestServices({ isOnboarded: false });
    await renderApp(services);
    await pressControl('Continue');
    await enterText('Name', 'Law');

    await failThenRetry(['Start studying'], 'Couldn’t save the subject.');

    expect(await readRows(services, subjects)).toMatchObject([{ name: 'Law' }]);
  });

  test('finishes onboarding with one subject', async () => {
    services = await createTestServices({ isOnboarded: false });
    await renderApp(services);
    await pressControl('Continue');
    await enterText('Name', 'Law');
    failNextPreferenceWrite();
    await pressControl('Start studying');
    expectFailureMessage('Couldn’t save that setting.');

    await pressControl('Start studying');

    expect(screen.getByRole('button', { name: 'Subject: Law' })).toBeOnTheScreen();
  });

  test('archives a subject', async () => {
    await renderApp(services, `/subjects/${await insertSubject(services, 'Law')}`);

    await failThenRetry(['Archive subject'], 'Couldn’t update the subject.');

    expect(await readRows(services, subjects)).toMatchObject([{ archived: true }]);
  });

  test('deletes a subject', async () => {
    await renderApp(services, `/subjects/${await insertSubject(services, 'Law')}`);

    await failThenRetry(['Delete subject', 'Delete'], 'Couldn’t delete the subject.');

    expect(await readRows(services, subjects)).toEqual([]);
  });

  test('saves the typed deck once', async () => {
    await renderApp(services, '/decks/new');
    await enterText('Name', 'Torts');

    await failThenRetry(['Save deck'], 'Couldn’t save the deck.');

    expect(await readRows(services, decks)).toMatchObject([{ name: 'Torts' }]);
  });

  test('deletes a deck', async () => {
    await insertTestDeck(services, 'Torts');
    await renderApp(services, '/cards');

    await failThenRetry(
      [/^Torts/, 'Deck options', 'Delete deck', 'Delete'],
      'Couldn’t delete the deck.',
    );

    expect(await readRows(services, decks)).toEqual([]);
  });

  test.each(['Save', 'Save and add another'])('of "%s" saves the typed card once', async (name) => {
    await renderApp(services, `/card/new?deckId=${await insertTestDeck(services)}`);
    await enterText('Front', 'sol');
    await enterText('Back', 'sun');

    await failThenRetry([name], 'Couldn’t save the card.');

    expect(await readRows(services, cards)).toMatchObject([{ front: 'sol', back: 'sun' }]);
  });

  describe('for an existing card', () => {
    beforeEach(async () => {
      const cardId = await insertTestCard(services, await insertTestDeck(services), 'sol');
      await renderApp(services, `/card/${cardId}`);
    });

    test('saves the edit', async () => {
      await enterText('Back', 'sun');

      await failThenRetry(['Save'], 'Couldn’t save the card.');

      expect(await readRows(services, cards)).toMatchObject([{ front: 'sol', back: 'sun' }]);
    });

    test('deletes it', async () => {
      await failThenRetry(['Delete card'], 'Couldn’t delete the card.');

      expect(await readRows(services, cards)).toEqual([]);
    });

    test('undoes its deletion', async () => {
      await pressControl('Delete card');

      await failThenRetry(['Undo'], 'Couldn’t bring the card back.');

      expect(await readRows(services, cards)).toMatchObject([{ front: 'sol' }]);
    });

    test('undoes its grade', async () => {
      await renderApp(services, '/review');
      await pressControls(['Show answer', /^Good/]);

      await failThenRetry(['Undo'], 'Couldn’t save that.');

      expect(await readRows(services, cards)).toMatchObject([{ reps: 0 }]);
    });
  });

  test('undoes the deletion of a session', async () => {
    await insertSession(services, '2027-02-01T09:00');
    await renderApp(services, '/history');
    await pressControls([/09:00, 25m$/, 'Delete session']);

    await failThenRetry(['Undo'], 'Couldn’t restore the session.');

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

    await failThenRetry(['Delete exam', 'Delete'], 'Couldn’t delete the exam.');

    expect(await readRows(services, exams)).toEqual([]);
  });

  test('records one miss in Exam review', async () => {
    const subjectId = await insertSubjectWithCards(services, 'Law', [{}]);
    await renderApp(services, `/exams/${await insertExam(services, { subjectId })}/review`);
    await pressControl('Show answer');

    await failThenRetry([/^Missed/], 'Couldn’t save that.');

    expect(await readRows(services, cards)).toMatchObject([{ lapses: 1 }]);
  });

  test('opens a letter', async () => {
    const letterId = await sealTestLetter(services, '2027-02-02');
    services.clock.setTime('2027-02-02T10:00');
    await renderApp(services, `/diary/${letterId}`);

    await failThenRetry(['Break the seal'], 'Couldn’t open the letter.');

    expect(await readRows(services, letters)).toMatchObject([{ state: 'opened' }]);
  });

  test('deletes a letter', async () => {
    await renderApp(services, `/diary/${await sealTestLetter(services, '2027-02-02')}`);

    await failThenRetry(['Delete letter', 'Delete'], 'Couldn’t delete the letter.');

    expect(await readRows(services, letters)).toEqual([]);
  });

  test.each([
    ['row', () => failNextStatement(services)],
    ['selection', failNextPreferenceWrite],
  ])('adds one wallpaper after its %s could not be stored', async (_, injectFailure) => {
    await renderApp(services, '/clock');
    injectFailure();
    await pressControls(['Clock options', 'Add wallpaper']);
    expectFailureMessage('Couldn’t save the wallpaper.');

    await pressControl('Add wallpaper');

    expect(screen.getByRole('radio', { name: 'Wallpaper 1' })).toBeChecked();
    expect(services.wallpaperFiles.bytesByFileName.size).toBe(1);
  });

  test('deletes a wallpaper', async () => {
    await addWallpaper(services);
    await renderApp(services, '/clock');
    await pressControl('Clock options');

    await failThenRetry(['Delete wallpaper', 'Delete'], 'Couldn’t delete the wallpaper.');

    expect(services.wallpaperFiles.bytesByFileName.size).toBe(0);
  });

  test.each([
    ['/more', 'Dark', 'radio'],
    ['/timer-settings', /^Auto-start/, 'switch'],
    ['/reminder', /^Remind me to study/, 'switch'],
  ])('stores the setting that %s reverted', async (url, name, role) => {
    services.notifications.setPermission({ granted: true, canAskAgain: false });
    await renderApp(services, url);
    failNextPreferenceWrite();
    await pressControl(name, role);
    expectFailureMessage('Couldn’t save that setting.');
    expect(screen.getByRole(role, { name })).not.toBeChecked();

    await pressControl(name, role);

    await renderApp(services, url);
    expect(screen.getByRole(role, { name })).toBeChecked();
  });

  test('through Restore finds the purchase', async () => {
    await renderApp(services, '/paywall');
    failNextStatement(services);
    await pressControl('Buy for $19.99 a year');
    expectFailureMessage('Couldn’t finish that.');

    await pressControl('Restore purchases');

    expect(screen.getByText('Premium restored.')).toBeOnTheScreen();
  });

  test('deletes all data', async () => {
    await insertSubject(services, 'Law');
    await renderApp(services, '/delete-data');
    await enterText('Type DELETE to confirm', 'DELETE');

    await failThenRetry(['Delete everything'], 'Couldn’t delete all your data.');

    expect(getPathname()).toBe('/onboarding');
  });
});
