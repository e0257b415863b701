import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time/units';
import { cards, reviewLogs } from '@/services/storage/schema/cards';
import { insertTestCard, insertTestDeck } from '@/tests/support/card-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { failNextStatement, readRows } from '@/tests/support/fixtures';
import { holdStatements } from '@/tests/support/hold-statements';
import {
  advanceClock,
  enterText,
  getPathname,
  pressControl,
  renderApp,
  resumeAppAt,
  waitForIdle,
} from '@/tests/support/render-app';

let services: TestServices;

async function openReview(fronts: string[], { now = '2027-02-01T09:00', url = '/review' } = {}) {
  services = await createTestServices({ now });
  const deckId = await insertTestDeck(services);
  for (const front of fronts) await insertTestCard(services, deckId, front);
  await renderApp(services, url);
}

async function submitGrade(label: string) {
  await pressControl('Show answer');
  await pressControl(new RegExp(`^${label}`));
}

/** Presses a button, and lets only the 80 ms of a double tap pass. */
async function tapButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(80));
}

test('the answer is hidden until the card is tapped', async () => {
  await openReview(['SN2']);
  expect(screen.queryByText('Answer to SN2')).toBeNull();

  fireEvent.press(screen.getByText('SN2'));
  await waitForIdle();

  expect(screen.getByText('Answer to SN2')).toBeOnTheScreen();
});

test('a double tap to reveal gives no grade', async () => {
  await openReview(['SN2']);

  await tapButton('Show answer');
  await tapButton(/^Good/);

  expect(await readRows(services, reviewLogs)).toEqual([]);
});

test('Good tapped twice during a slow write grades one card', async () => {
  await openReview(['SN2', 'E1']);
  await pressControl('Show answer');
  const releaseStatements = holdStatements(services, /^COMMIT/);

  await tapButton(/^Good/);
  await tapButton(/^Good/);
  await releaseStatements();

  expect(await readRows(services, reviewLogs)).toHaveLength(1);
  expect(screen.getByText('E1')).toBeOnTheScreen();
});

test('a double tap on a grade does not reveal the next card', async () => {
  await openReview(['SN2', 'E1']);
  await pressControl('Show answer');

  await tapButton(/^Good/);
  await tapButton('Show answer');

  expect(screen.queryByText('Answer to E1')).toBeNull();
});

test('a grade plays a haptic', async () => {
  await openReview(['SN2']);
  const playHaptic = jest.spyOn(services.haptics, 'play');

  await submitGrade('Good');

  expect(playHaptic).toHaveBeenLastCalledWith('impact');
});

test('Undo from "All caught up" restores the only card', async () => {
  await openReview(['SN2']);
  const expectedCards = await readRows(services, cards);
  await submitGrade('Again');

  await pressControl('Undo');

  expect(screen.getByText('1 left')).toBeOnTheScreen();
  expect(await readRows(services, cards)).toEqual(expectedCards);
  expect(await readRows(services, reviewLogs)).toEqual([]);
});

test('a card graded Again at 09:00 returns at 09:10 on the open screen', async () => {
  await openReview(['SN2']);
  await submitGrade('Again');
  await advanceClock(9 * MINUTE_MS);
  expect(screen.getByText('All caught up')).toBeOnTheScreen();

  await advanceClock(MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
});

test('a card due at 22:00 can be reviewed from "All caught up" at 08:00', async () => {
  await openReview(['SN2'], { now: '2027-02-01T22:00' });
  await submitGrade('Good');
  await resumeAppAt('2027-02-02T08:00');
  expect(screen.getByText('Your next card is due today at 22:00.')).toBeOnTheScreen();

  await pressControl('Review 1 due later today');

  expect(screen.getByText('1 left')).toBeOnTheScreen();
});

test('an edit returns to the same card, still revealed', async () => {
  await openReview(['SN2', 'E1']);
  await pressControl('Show answer');

  await pressControl('Edit card');
  await enterText('Back', 'Inversion');
  await pressControl('Save');

  expect(screen.getByText('Inversion')).toBeOnTheScreen();
});

test('a card deleted during a review rejoins it on Undo', async () => {
  await openReview(['SN2', 'E1']);
  await pressControl('Edit card');
  await pressControl('Delete card');
  expect(screen.getByText('1 left')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Undo'));
  await waitForIdle();

  expect(screen.getByText('2 left')).toBeOnTheScreen();
});

test('a failed grade is reported and keeps the card on screen', async () => {
  await openReview(['SN2']);
  failNextStatement(services);

  await submitGrade('Good');

  expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();
  expect(screen.getByText('Answer to SN2')).toBeOnTheScreen();
});

test('a timer started on Focus keeps counting in the review that Focus opens', async () => {
  await openReview(['SN2', 'E1'], { url: '/' });
  await pressControl('Start');
  await pressControl('Not now');

  await pressControl('2 cards due');
  await advanceClock(MINUTE_MS);

  expect(screen.getByText('2 left')).toBeOnTheScreen();
  expect(screen.getByText('24:00')).toBeOnTheScreen();
});

test('a review of an empty deck offers to add a card', async () => {
  services = await createTestServices();
  await renderApp(services, `/review?deckId=${await insertTestDeck(services)}`);

  await pressControl('Add card');

  expect(getPathname()).toBe('/card/new');
});
