import { MAX_TITLE_LENGTH, validateText } from '@/lib/text/validate-text';
import { isLocalDate, type LocalDate } from '@/lib/time/local-date';

import { getDeliveryRange, MAX_DELIVERY_YEARS } from './delivery';
import type { LetterFields } from './letter-draft';

export const MAX_BODY_LENGTH = 5000;

/** The message to show beside each field, or null where the field is valid. */
export type LetterErrors = Record<keyof LetterFields, string | null>;

function validateDeliveryDate(date: LocalDate | null, today: LocalDate): string | null {
  const { minDate, maxDate } = getDeliveryRange(today);
  if (date === null || !isLocalDate(date)) return 'Choose the day it arrives.';
  if (date < minDate) return 'Choose tomorrow or a later day.';
  if (date > maxDate) return `Choose a day within ${MAX_DELIVERY_YEARS} years.`;
  return null;
}

export function validateLetter(fields: LetterFields, today: LocalDate): LetterErrors {
  return {
    title: validateText(fields.title, MAX_TITLE_LENGTH, 'Give your letter a title.'),
    body: validateText(fields.body, MAX_BODY_LENGTH, 'Write a few words to yourself.'),
    deliveryDate: validateDeliveryDate(fields.deliveryDate, today),
  };
}
