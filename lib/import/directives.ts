/** The `#key:value` lines of an Anki export, or Excel's `sep=` line, and the text below them. */
export type Directives = {
  body: string;
  lineCount: number;
  isAnki: boolean;
  separator?: string;
  isHtml?: boolean;
  deckName?: string;
  noteType?: string;
  /** The unsplit value of `#columns:`. */
  columnNames?: string;
  /** 1-based column numbers by kind: `guid`, `notetype`, `deck` or `tags`. */
  metadataColumns: Map<string, number>;
};

const METADATA_KINDS = ['guid', 'notetype', 'deck', 'tags'];
const ANKI_KEY_PATTERN =
  /^(?:separator|html|columns|guid column|(?:notetype|deck|tags)( column)?)$/;
// A spreadsheet may have quoted the line and appended separators to it.
const DIRECTIVE_PATTERN = /^("?)#([a-z ]+):(.*)$/i;
const EXCEL_SEPARATOR_PATTERN = /^"?sep=(.)"?[\t,;]*\n/i;
const MAX_DIRECTIVE_LINES = 40;
const SEPARATORS_BY_NAME = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['pipe', '|'],
  ['colon', ':'],
  ['space', ' '],
]);

function trimValue(value: string | undefined): string | undefined {
  return value?.replace(/[\s,;|]{1,200}$/, '').trim() || undefined;
}

function parseSeparator(value: string | undefined): string | undefined {
  if (!value) return undefined;
  const namedSeparator = SEPARATORS_BY_NAME.get(trimValue(value)?.toLowerCase() ?? '');
  return namedSeparator ?? [...SEPARATORS_BY_NAME.values()].find((item) => value.startsWith(item));
}

/** Blanks the lines of a Markdown code fence around `text`, so that line numbers stay the same. */
function removeCodeFence(text: string): string {
  const trimmedText = text.trimEnd();
  if (!/^```\w*\n/.test(text) || !trimmedText.endsWith('\n```')) return text;
  return trimmedText.slice(text.indexOf('\n'), -'```'.length);
}

export function readDirectives(source: string): Directives {
  const text = removeCodeFence(source);
  const metadataColumns = new Map<string, number>();
  const excelMatch = EXCEL_SEPARATOR_PATTERN.exec(text);
  if (excelMatch) {
    const body = text.slice(excelMatch[0].length);
    return { body, lineCount: 1, isAnki: false, separator: excelMatch[1], metadataColumns };
  }

  const lines = text.split('\n', MAX_DIRECTIVE_LINES);
  const values = new Map<string, string>();
  let lineCount = 0;
  for (const [index, line] of lines.entries()) {
    const [, quote, key, value = ''] = DIRECTIVE_PATTERN.exec(line) ?? [];
    // Below unquoted directives, a quoted line is a card whose front starts with `#`.
    if (key && (!quote || text.startsWith('"'))) {
      values.set(key.trim().toLowerCase(), quote ? value.replace(/"/g, '') : value);
      lineCount = index + 1;
    } else if (!line.startsWith('#') && trimValue(line)) {
      break;
    }
  }
  if (![...values.keys()].some((key) => ANKI_KEY_PATTERN.test(key))) {
    return { body: text, lineCount: 0, isAnki: false, metadataColumns };
  }

  for (const kind of METADATA_KINDS) {
    const column = Number(trimValue(values.get(`${kind} column`)));
    if (Number.isInteger(column) && column > 0) metadataColumns.set(kind, column);
  }
  const htmlValue = trimValue(values.get('html'));
  return {
    body: text.slice(lines.slice(0, lineCount).join('\n').length + 1),
    lineCount,
    isAnki: true,
    separator: parseSeparator(values.get('separator')),
    isHtml: htmlValue === undefined ? undefined : htmlValue.toLowerCase() === 'true',
    deckName: trimValue(values.get('deck')),
    noteType: trimValue(values.get('notetype')),
    columnNames: values.get('columns'),
    metadataColumns,
  };
}
