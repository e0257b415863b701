const OPENING_PATTERN = /\{\{c(\d+(?:,\d+)*)::/g;
const TOKEN_PATTERN = /(\{\{c\d+(?:,\d+)*::|\}\})/;
const HINT_SEPARATOR = '::';

type OpenMarker = { opening: string; precedingText: string };

type ClozeRendering = { text: string; hiddenText: string };

/** Returns the distinct cloze numbers of `text` in ascending order. */
export function listClozeNumbers(text: string): number[] {
  if (!text.includes('{{c') || !text.includes('}}')) return [];
  const numbers = [...text.matchAll(OPENING_PATTERN)].flatMap(([, list = '']) => list.split(','));
  return [...new Set(numbers.map(Number))].sort((first, second) => first - second);
}

/** Replaces the markers numbered `hiddenNumber` with their hint, and all others with their answer. */
export function renderCloze(source: string, hiddenNumber?: number): ClozeRendering {
  const openMarkers: OpenMarker[] = [];
  let text = '';
  let hiddenText = '';
  // A hint follows the last nested marker, whose answer may itself contain `::`.
  let hintSearchIndex = 0;

  for (const [index, token] of source.split(TOKEN_PATTERN).entries()) {
    const closedMarker = token === '}}' ? openMarkers.pop() : undefined;
    if (closedMarker) {
      const hintIndex = text.indexOf(HINT_SEPARATOR, hintSearchIndex);
      const answer = hintIndex === -1 ? text : text.slice(0, hintIndex);
      const hint = text.slice(answer.length + HINT_SEPARATOR.length);
      const isHidden = listClozeNumbers(closedMarker.opening + token).some(
        (number) => number === hiddenNumber,
      );
      if (isHidden) hiddenText += answer;
      text = closedMarker.precedingText + (isHidden ? `[${hint || '...'}]` : answer);
      hintSearchIndex = text.length;
    } else if (index % 2 === 1 && token !== '}}') {
      openMarkers.push({ opening: token, precedingText: text });
      text = '';
      hintSearchIndex = 0;
    } else {
      text += token;
    }
  }

  const unclosedText = openMarkers.map((marker) => marker.precedingText + marker.opening).join('');
  return { text: (unclosedText + text).trim(), hiddenText: hiddenText.trim() };
}
