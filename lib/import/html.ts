import { decodeHTML } from 'entities/decode';
import { type ITag, parse, SyntaxKind, walk } from 'html5parser';

import type { CardSides } from '@/lib/cards/card';

import type { MediaCounts } from './types';

export type SideContent = MediaCounts & { text: string };

const BLOCK_TAG_PATTERN = /^(?:div|p|li|[uod]l|d[dt]|tr|table|h[1-6r]|blockquote|pre|center)$/;
const INLINE_TAG_PATTERN = /^(?:[abisu]|span|font|em|strong|su[bp]|code|r[bpt]|t[dh]|tbody)$/;
// The parser names comments `!--`, `!` or the empty string.
const HIDDEN_TAG_PATTERN = /^(?:style|script|!--|!|)$/;
const SOUND_PATTERN = /\[(?:sound|anki:play):[^[\]\n]*\]/g;
// Markup in use, as opposed to a tag or entity that a card mentions, such as `the <br> tag`.
const MARKUP_PATTERN =
  /[^\s<]\s*<\/(?:[abiup]|div|span|font|em|strong|su[bp]|li|ruby|code|pre|td|h\d)>|[^\s"'`(]<br ?\/?>|<br ?\/?>[^\s"'`).,?]|<img [^<>]*src=|\[sound:|\w&(?:nbsp|#\d+);|&nbsp;\w|\S &(?:amp|lt|gt); \S/i;
const BARE_TAG_PATTERN = /<([a-z][^\s<>/]*)>/gi;
const VOID_TAG_PATTERN = /^(?:br|hr|li|p)$/i;
const MAX_INSPECTED_LENGTH = 4000;
// html5parser recurses once for each level of nesting, and scans every open tag for a closing one.
const MAX_TAG_COUNT = 2000;

function hasUnclosedTag(cell: string): boolean {
  if (cell.length > MAX_INSPECTED_LENGTH || !cell.includes('<')) return false;
  return [...cell.matchAll(BARE_TAG_PATTERN)].some(
    ([, name = '']) => !VOID_TAG_PATTERN.test(name) && !cell.includes(`</${name}>`),
  );
}

/** An unclosed tag such as `<stdio.h>` rules HTML out, since reading it as HTML would delete it. */
export function detectHtml(cells: string[]): boolean {
  return (
    cells.some((cell) => MARKUP_PATTERN.test(cell.slice(0, MAX_INSPECTED_LENGTH))) &&
    !cells.some(hasUnclosedTag)
  );
}

/** An unclosed `<stdio.h>`, or the `<b and c>` of `a<b and c>d`, is text that was not escaped. */
function isUnescapedText({ name, attributes, body, close }: ITag): boolean {
  if (!body || close) return false;
  const isKnownTag = BLOCK_TAG_PATTERN.test(name) || INLINE_TAG_PATTERN.test(name);
  return !isKnownTag || attributes.some(({ value }) => !value);
}

/** A rendered Anki back repeats the front above this rule. */
function isAnswerRule({ name, attributes }: ITag): boolean {
  return name === 'hr' && attributes.some(({ value }) => value?.value === 'answer');
}

function removeTags(html: string, side: keyof CardSides): SideContent {
  let content: SideContent = { text: '', imageCount: 0, soundCount: 0 };
  let isAtLineStart = true;

  function appendText(text: string): void {
    content.text += text;
    isAtLineStart = text.endsWith('\n') || (isAtLineStart && text.trim() === '');
  }

  function endBlock(name: string): void {
    if (!isAtLineStart && BLOCK_TAG_PATTERN.test(name)) appendText('\n');
  }

  function openTag(tag: ITag): void {
    const { name } = tag;
    endBlock(name);
    if (name === 'br') appendText('\n');
    if (name === 'td' || name === 'th') appendText(' ');
    if (name === 'img') content.imageCount += 1;
    if (name === 'audio' || name === 'video') content.soundCount += 1;
    if (side === 'back' && isAnswerRule(tag)) content = { text: '', imageCount: 0, soundCount: 0 };
  }

  // Without the trailing space, `parse` throws on input that ends with `<!` or `<?`.
  walk(parse(`${html} `), {
    enter(node, parent): void {
      if (node.type === SyntaxKind.Text) {
        const isHidden = parent?.type === SyntaxKind.Tag && HIDDEN_TAG_PATTERN.test(parent.name);
        if (!isHidden) appendText(decodeHTML(node.value));
      } else if (node.body === null && !node.close) {
        // No `>` follows, as in `if a<b then`.
        appendText(decodeHTML(html.slice(node.start)));
      } else if (isUnescapedText(node)) {
        appendText(decodeHTML(node.open.value));
      } else {
        openTag(node);
      }
    },
    leave(node): void {
      if (node.type === SyntaxKind.Tag) endBlock(node.name);
    },
  });
  return content;
}

/** Counts opening and closing tags. `convertHtmlToText` can overflow the stack when this is true. */
export function hasTooManyTags(html: string): boolean {
  return html.length > MAX_TAG_COUNT && (html.match(/</g)?.length ?? 0) > MAX_TAG_COUNT;
}

export function convertHtmlToText(html: string, side: keyof CardSides): SideContent {
  const content = /[<&]/.test(html)
    ? removeTags(html, side)
    : { text: html, imageCount: 0, soundCount: 0 };
  content.text = content.text
    .replace(SOUND_PATTERN, () => {
      content.soundCount += 1;
      return '';
    })
    .replace(/[ \t\u00A0]{2,}|[\t\u00A0]/g, ' ')
    .replace(/ \n ?|\n /g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  return content;
}
