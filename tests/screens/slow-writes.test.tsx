import { screen } from '@testing-library/react-native';

import { cards } from '@/services/storage/schema/cards';
import { subjects } from '@/services/storage/schema/subjects';
import { insertTestDeck } from '@/tests/support/card-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertExam } from '@/tests/support/exam-fixtures';
import { failNextStatement, insertSubject, readRows } from '@/tests/support/fixtures';
import { holdStatements } from '@/tests/support/hold-statements';
import { sealTestLetter } from '@/tests/support/letter-fixtures';
import { openUrl } from '@/tests/support/open-url';
import { enterText, getPathname, pressControl, renderApp } from '@/tests/support/render-app';

const WRITE_PATTERN = /^\s*(insert|update|delete)/;
const DISCARD_TITLE = 'Discard your changes?';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

/** Presses each control while the first one's write is pending, then lets the writes finish. */
async function pressDuringWrite(...names: string[]) {
  const releaseStatements = holdStatements(services, WRITE_PATTERN);
  for (const name of names) await pressControl(name);
  await releaseStatements();
}

describe('while a new card is being saved', () => {
  let deckPath: string;

  beforeEach(async () => {
    deckPath = `/decks/${await insertTestDeck(services)}`;
    await renderApp(services, deckPath);
    await pressControl('Add card');
    await enterText('Front', 'sol');
    await enterText('Back', 'sun');
  });

  test('the other save button adds no second card', async () => {
    await pressDuringWrite('Save', 'Save and add another');

    expect(await readRows(services, cards)).toHaveLength(1);
  });

  test('text that is typed for the next card is kept', async () => {
    const releaseStatements = holdStatements(services, WRITE_PATTERN);
    await pressControl('Save and add another');
    await enterText('Front', 'solluna');

    await releaseStatements();

    expect(screen.getByLabelText('Front')).toHaveDisplayValue('luna');
    expect(screen.getByLabelText('Back')).toHaveDisplayValue('');
  });

  test('Close closes only the form, without a question', async () => {
    await pressDuringWrite('Save', 'Close');

    expect(getPathname()).toBe(deckPath);
    expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
  });

  test('Close keeps the typed text if the write then fails', async () => {
    failNextStatement(services);

    await pressDuringWrite('Save', 'Close');

    expect(screen.getByLabelText('Front')).toHaveDisplayValue('sol');
  });

  test('a screen that opens stays open, and the form closes after it', async () => {
    const releaseStatements = holdStatements(services, WRITE_PATTERN);
    await pressControl('Save');
    await openUrl('/privacy');
    await releaseStatements();
    expect(getPathname()).toBe('/privacy');

    await pressControl('Back');

    expect(getPathname()).toBe(deckPath);
  });
});

describe('in the form of a subject', () => {
  beforeEach(async () => {
    const subjectId = await insertSubject(services, 'Law');
    await renderApp(services, '/subjects');
    await openUrl(`/subjects/${subjectId}`);
  });

  test.each([
    ['Save subject', 'Close'],
    ['Archive subject', 'Close'],
    ['Save subject', 'Archive subject'],
    ['Archive subject', 'Save subject'],
  ])('"%s" and then "%s" close one screen', async (firstName, secondName) => {
    await pressDuringWrite(firstName, secondName);

    expect(getPathname()).toBe('/subjects');
  });

  test.each([
    ['Save subject', 'Archive subject'],
    ['Archive subject', 'Save subject'],
  ])('after an edit, "%s" and then "%s" both apply', async (firstName, secondName) => {
    await enterText('Name', 'Torts');

    await pressDuringWrite(firstName, secondName);

    expect(await readRows(services, subjects)).toMatchObject([{ name: 'Torts', archived: true }]);
    expect(getPathname()).toBe('/subjects');
    expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
  });

  test('archiving keeps an unsaved edit on screen', async () => {
    await enterText('Name', 'Torts');

    await pressDuringWrite('Archive subject');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Torts');
    expect(screen.getByRole('button', { name: 'Unarchive subject' })).toBeOnTheScreen();
  });
});

test('Close while an unchanged deck is being saved closes one screen', async () => {
  const deckPath = `/decks/${await insertTestDeck(services)}`;
  await renderApp(services, deckPath);
  await openUrl(`${deckPath}/edit`);

  await pressDuringWrite('Save deck', 'Close');

  expect(getPathname()).toBe(deckPath);
});

test('Close while an unchanged exam is being saved closes one screen', async () => {
  const examPath = `/exams/${await insertExam(services)}`;
  await renderApp(services, examPath);
  await openUrl(`${examPath}/edit`);

  await pressDuringWrite('Save exam', 'Close');

  expect(getPathname()).toBe(examPath);
});

test('Back while a letter is being deleted closes one screen', async () => {
  const letterId = await sealTestLetter(services, '2027-02-02');
  await renderApp(services, '/diary');
  await openUrl(`/diary/${letterId}`);
  await pressControl('Delete letter');

  await pressDuringWrite('Delete', 'Back');

  expect(getPathname()).toBe('/diary');
});
