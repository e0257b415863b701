import { captureScreen, DESIGN_PHONE } from '@/e2e/support/capture-screen';
import { pickImportFile } from '@/e2e/support/pick-import-file';
import { openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';

function createRows(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => `Term ${index},Meaning ${index},x`).join(
    '\n',
  );
}

const BIOLOGY_FILE = [
  'Question,Answer,Tags',
  'What does the ribosome make?,"Proteins, by translating mRNA",cells',
  'Where does glycolysis happen?,In the cytosol,energy',
  'What is a codon?,,genes',
  '',
  'Where does glycolysis happen?,In the cytosol,energy',
  `Describe mitosis,${'Prophase then metaphase. '.repeat(50)},cells`,
  createRows(240),
].join('\n');

const ANKI_FILE = [
  '#separator:tab\n#html:true\n#deck column:1',
  'Languages::Japanese\t図書館<img src="a.jpg">\tlibrary[sound:a.mp3]',
  'Languages::Japanese\t{{c1::東京}}は日本の{{c2::首都}}です\t',
  'Languages::Arabic\tمكتبة\tlibrary',
  'Anatomy\tulna\tforearm bone',
].join('\n');

test('a spreadsheet into a new deck', async ({ page }) => {
  await openEmptyApp(page, '/import');
  await captureScreen(page, 'import-source');

  await pickImportFile(page, 'Cell biology.csv', BIOLOGY_FILE);
  await captureScreen(page, 'import-preview');

  await pressControl(page, '20 a day', 'radio');
  await page.getByRole('button', { name: 'See all 5' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview-end');

  await pressControl(page, 'See all 5');
  await captureScreen(page, 'import-skipped');

  await pressControl(page, 'Back');
  await pressControl(page, 'See all');
  await captureScreen(page, 'import-cards');

  await pressControl(page, 'Back');
  await pressControl(page, /^Import 242/);
  await captureScreen(page, 'import-result');
});

test('format options', async ({ page }) => {
  await openEmptyApp(page, '/import');
  await pickImportFile(page, 'Cell biology.csv', BIOLOGY_FILE);
  await pressControl(page, /^Format/);
  await captureScreen(page, 'import-format');

  await page.getByRole('button', { name: /^Encoding/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-format-end');

  await pressControl(page, 'Back, Answer');
  await captureScreen(page, 'import-columns');
});

test('several Anki decks at the free limit', async ({ page }) => {
  await openApp(page, '/import?data=sample');
  await pickImportFile(page, 'All Decks.txt', ANKI_FILE);
  await pressControl(page, /^Anatomy/, 'checkbox');
  await captureScreen(page, 'import-decks');

  await pressControl(page, 'Merge 2 decks');
  await captureScreen(page, 'import-free-limit');
});

test('pasted text that needs a choice', async ({ page }) => {
  await openEmptyApp(page, '/import');
  await page.getByLabel('Or paste text').fill('aqua~water~~ignis~fire');
  await pressControl(page, 'Preview cards');
  await page.getByRole('radio', { name: 'Other' }).first().click();
  await captureScreen(page, 'import-separator');

  await pressControl(page, 'Back');
  await page.getByLabel('Or paste text').fill('Mitosis\t1. Prophase\n2. Metaphase\nATP\tEnergy');
  await pressControl(page, 'Preview cards');
  await captureScreen(page, 'import-extra-lines');
});

test('files that cannot be imported as they are', async ({ page }) => {
  await openEmptyApp(page, '/import');
  await pickImportFile(page, 'French.csv', Buffer.from('été;summer\nforêt;forest', 'latin1'));
  await captureScreen(page, 'import-wrong-encoding');

  await pressControl(page, 'Choose encoding');
  await captureScreen(page, 'import-encodings');

  await pressControl(page, 'Close');
  await pressControl(page, 'Go back');
  await pickImportFile(page, 'Deck.apkg', 'PK\x03\x04collection.anki2');
  await captureScreen(page, 'import-binary');

  await pressControl(page, 'Go back');
  await pickImportFile(
    page,
    'Art.txt',
    '#html:true\n<img src=a.jpg>\tMonet\n<img src=b.jpg>\tGoya',
  );
  await captureScreen(page, 'import-no-cards');
});

test('progress', async ({ page }) => {
  await openEmptyApp(page, '/import');
  await pickImportFile(page, 'Dictionary.csv', createRows(100_000));
  await pressControl(page, 'Import 100,000 cards');
  await captureScreen(page, 'import-progress', [DESIGN_PHONE]);
});
