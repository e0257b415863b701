/** Removes case and accents, so that "É" and "e" compare equal. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mn}/gu, '')
    .toLowerCase();
}

export function createCardSearchText(front: string, back: string): string {
  return foldSearchText(`${front}\n${back}`);
}
