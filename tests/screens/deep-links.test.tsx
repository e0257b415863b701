import { screen } from '@testing-library/react-native';

import { insertTestCard, insertTestDeck } from '@/tests/support/card-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertExam } from '@/tests/support/exam-fixtures';
import { insertSubject } from '@/tests/support/fixtures';
import { LETTER_TEXT, sealTestLetter } from '@/tests/support/letter-fixtures';
import { openUrl } from '@/tests/support/open-url';
import { enterText, getPathname, pressControl, renderApp } from '@/tests/support/render-app';

const INVALID_IDS = ['unknown', '%25', '%E0%A4%A', "'%20OR%201=1", '__proto__', '9'.repeat(2000)];

let services: TestServices;
let deckId: string;
let letterId: string;

// Each table has a row, so that a lookup which ignored its id would find one.
beforeEach(async () => {
  services = await createTestServices();
  const subjectId = await insertSubject(services, 'Law');
  deckId = await insertTestDeck(services, 'Torts', subjectId);
  await insertTestCard(services, deckId, 'Negligence');
  await insertExam(services, { subjectId });
  letterId = await sealTestLetter(services, '2027-03-01');
});

function getNotFoundTitle(itemName: string) {
  return screen.getByText(`We can’t find that ${itemName}`);
}

test.each([
  ['/subjects/:id', 'subject'],
  ['/decks/:id', 'deck'],
  ['/decks/:id/edit', 'deck'],
  ['/card/:id', 'card'],
  ['/card/new?deckId=:id', 'deck'],
  ['/review?deckId=:id', 'deck'],
  ['/review?subjectId=:id', 'subject'],
  ['/search?deckId=:id', 'deck'],
  ['/exams/:id', 'exam'],
  ['/exams/:id/edit', 'exam'],
  ['/exams/:id/review', 'exam'],
  ['/diary/:id', 'letter'],
])('%s with an unknown or malformed id cannot find its %s', async (template, itemName) => {
  await renderApp(services);

  for (const id of INVALID_IDS) {
    await openUrl(template.replace(':id', id));
    expect(getNotFoundTitle(itemName)).toBeOnTheScreen();
    await pressControl('Go back');
  }
});

test.each([
  ['/decks', 'page'],
  ['/card', 'page'],
  ['/exams', 'page'],
  ['/decks//edit', 'deck'],
  ['/exams//review', 'exam'],
  ['/card/new', 'deck'],
  ['/card/new?deckId=', 'deck'],
  ['/review?deckId=', 'deck'],
])('a launch at %s, which lacks its id, leads back to Focus', async (url, itemName) => {
  await renderApp(services, url);
  expect(getNotFoundTitle(itemName)).toBeOnTheScreen();

  await pressControl('Go back');

  expect(getPathname()).toBe('/');
});

test.each([
  ['/review', 'Negligence'],
  ['/search', 'Negligence'],
  ['/card/new', 'Torts'],
])('%s uses the first of two deckId parameters', async (pathname, expectedText) => {
  await renderApp(services, `${pathname}?deckId=${deckId}&deckId=unknown`);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['/review', '/search'])('%s without a parameter covers all decks', async (url) => {
  await renderApp(services, url);

  expect(screen.getByText('Negligence')).toBeOnTheScreen();
});

test('an import for an unknown deck creates a new one', async () => {
  await renderApp(services, '/import?deckId=unknown&deckId=%25');
  await enterText('Or paste text', 'sol\tsun\nluna\tmoon');
  await pressControl('Preview cards');

  await pressControl('Import 2 cards');

  expect(screen.getByRole('button', { name: 'Review now' })).toBeOnTheScreen();
});

test.each(['', 'year', 'constructor', 'week&period=day'])(
  '/share?period=%s shows the week',
  async (period) => {
    await renderApp(services, `/share?period=${period}`);

    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  },
);

test.each(['', 'unknown', 'constructor', '__proto__', 'decks&reason=sounds'])(
  '/paywall?reason=%s shows the offer',
  async (reason) => {
    await renderApp(services, `/paywall?reason=${reason}`);

    expect(screen.getByRole('button', { name: 'Buy for $19.99 a year' })).toBeOnTheScreen();
  },
);

test.each(['0', 'false', '1&sealed=0'])('?sealed=%s does not open a letter', async (value) => {
  await renderApp(services, `/diary/${letterId}?sealed=${value}`);

  expect(screen.getByText('Sealed until 1 March 2027')).toBeOnTheScreen();
  expect(screen.queryByText(LETTER_TEXT.body)).toBeNull();
});

test('the routes without parameters ignore a query', async () => {
  const pathnames = [
    ...['/', '/cards', '/stats', '/goals', '/more', '/timer-settings', '/clock', '/sounds'],
    ...['/subjects', '/subjects/new', '/decks/new', '/exams/new', '/diary', '/diary/new'],
    ...[
      '/history',
      '/achievements',
      '/reminder',
      '/privacy',
      '/export',
      '/delete-data',
      '/restore',
    ],
  ];
  await renderApp(services);

  for (const pathname of pathnames) {
    await openUrl(`${pathname}?id=%25&id=2&deckId=`);
    expect(getPathname()).toBe(pathname);
    expect(screen.queryByText(/^(Something went wrong|We can’t find|Couldn’t load)/)).toBeNull();
  }
});

test('a link to onboarding opens Focus once onboarding is finished', async () => {
  await renderApp(services, '/onboarding');

  expect(getPathname()).toBe('/');
});

test('a link to a second card does not keep the text typed for the first', async () => {
  await renderApp(services, `/card/${await insertTestCard(services, deckId, 'Duty')}`);
  const secondCardId = await insertTestCard(services, deckId, 'Breach');
  await enterText('Front', 'Duty of care');

  await openUrl(`/card/${secondCardId}`);

  expect(screen.getByLabelText('Front')).toHaveDisplayValue('Breach');
});
