import { formatNumber } from './format-count';

/** A count and its noun as separate strings, for layouts that style them differently. */
export function createCountFigure(count: number, noun: string): { value: string; label: string } {
  return { value: formatNumber(count), label: count === 1 ? noun : `${noun}s` };
}
