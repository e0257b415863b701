import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { failNextStatement } from '@/tests/support/fixtures';
import { LETTER_TEXT } from '@/tests/support/letter-fixtures';

import { readLetterDraft, saveLetterDraft } from './letter-draft';
import { deleteLetter, sealLetter } from './letters';

const DRAFT = { id: 'draft', deliveryDate: '2027-02-02', ...LETTER_TEXT };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await saveLetterDraft(services, DRAFT);
});

function readDraft() {
  return services.database.read((connection) => readLetterDraft(connection, services.preferences));
}

function readStoredJson() {
  return services.keyValueStorage.values.get('switchback.letterDraft');
}

/** Leaves the state of a process that was killed between the commit and clearing the draft. */
async function sealWithoutClearingDraft() {
  await sealLetter(services, DRAFT);
  await saveLetterDraft(services, DRAFT);
}

test('a saved draft reads back', async () => {
  expect(await readDraft()).toEqual(DRAFT);
});

test('sealing removes the text from the preferences', async () => {
  await sealLetter(services, DRAFT);

  expect(readStoredJson()).not.toContain('Secret');
});

test('a failed seal keeps the draft', async () => {
  failNextStatement(services);

  await expect(sealLetter(services, DRAFT)).rejects.toThrow();

  expect(await readDraft()).toEqual(DRAFT);
});

test('the draft of a sealed letter is cleared and not returned', async () => {
  await sealWithoutClearingDraft();

  expect(await readDraft()).toBeNull();
  expect(readStoredJson()).not.toContain('Secret');
});

test('deleting a sealed letter does not restore its remaining draft', async () => {
  await sealWithoutClearingDraft();

  await deleteLetter(services, DRAFT.id);

  expect(await readDraft()).toBeNull();
});

test('a pasted body of 3,000,000 characters is stored up to 100,000', async () => {
  await saveLetterDraft(services, { ...DRAFT, body: 'a'.repeat(3_000_000) });

  expect((await readDraft())?.body).toHaveLength(100_000);
});
