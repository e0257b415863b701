import { cards } from '@/services/storage/schema/cards';

import type { TestServices } from './create-test-services';
import { createSelectedFile } from './fake-files';
import { readRows } from './fixtures';
import { enterText, pressControl, renderApp } from './render-app';

export async function previewText(services: TestServices, text: string, url = '/import') {
  await renderApp(services, url);
  await enterText('Or paste text', text);
  await pressControl('Preview cards');
}

export async function previewFile(services: TestServices, name: string, bytes: Uint8Array) {
  services.files.setSelectedFile(createSelectedFile(name, bytes));
  await renderApp(services, '/import');
  await pressControl('Choose a file');
}

/** Each stored card as "front→back". */
export async function readCardPairs(services: TestServices) {
  return (await readRows(services, cards)).map(({ front, back }) => `${front}→${back}`);
}
