import { sealLetter } from '@/services/use-cases/letters';

import type { TestServices } from './create-test-services';

export const LETTER_TEXT = { title: 'Secret title', body: 'Secret body' };

/** Seals a letter at the current time and returns its id. */
export async function sealTestLetter(
  services: TestServices,
  deliveryDate: string,
  text = LETTER_TEXT,
) {
  const id = services.createId();
  await sealLetter(services, { id, deliveryDate, ...text });
  return id;
}
