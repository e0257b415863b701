import { parseCards } from './parse-cards';

const HTML_HEADER = '#separator:tab\n#html:true\n';

describe('Anki directives', () => {
  it('takes the sides from the columns that hold no metadata', () => {
    const text = '#separator:Pipe\n#guid column:1\n#deck column:2\n"#g1"|Bio::Cells|ATP|energy';
    expect(parseCards(text)).toMatchObject({
      cards: [{ front: 'ATP', back: 'energy' }],
      cardLines: [4],
      cardDeckNames: ['Bio::Cells'],
    });
  });

  it('reads directives that a spreadsheet saved with commas', () => {
    const { cards } = parseCards('#separator:tab,\n#html:true,\na<br>b,c');
    expect(cards).toEqual([{ front: 'a\nb', back: 'c' }]);
  });

  it('reads directives inside a code fence', () => {
    const { cards } = parseCards('```\n#guid column:1\ng1\tATP\tenergy\n```');
    expect(cards).toEqual([{ front: 'ATP', back: 'energy' }]);
  });

  it('reports a comment and keeps a quoted front that starts with #', () => {
    expect(parseCards(`${HTML_HEADER}"#if"\tmacro\n# to learn`)).toMatchObject({
      cards: [{ front: '#if', back: 'macro' }],
      skippedRows: [{ line: 4, reason: 'comment' }],
    });
  });

  it('keeps tags as text under #html:false', () => {
    expect(parseCards('#html:false\nx\t<b>y</b>').cards).toEqual([
      { front: 'x', back: '<b>y</b>' },
    ]);
  });
});

describe('HTML', () => {
  it.each([
    ['a<br>b<br />c', 'a\nb\nc'],
    ['a<div>b</div><div>c</div>', 'a\nb\nc'],
    ['a<br><br><br><br>b', 'a\n\nb'],
    ['a&nbsp; <b>b</b> &amp;lt; &lt;i&gt;', 'a b &lt; <i>'],
    ['<style>p { color: red }</style>a', 'a'],
    ['a<!-- note -->b', 'ab'],
    ['&eacute;&alpha;&rArr;&#x41;', 'éα⇒A'],
    ['if a<b then c', 'if a<b then c'],
    ['a<b and c>d', 'a<b and c>d'],
    ['<b>use</b> <stdio.h>', 'use <stdio.h>'],
    ['<span class=x>a', 'a'],
    ['x<hr id=answer>a', 'a'],
  ])('converts the back %j to text', (html, back) => {
    expect(parseCards(`${HTML_HEADER}x\t${html}`).cards).toEqual([{ front: 'x', back }]);
  });

  it('counts dropped media and skips a side that is only media', () => {
    const text = `${HTML_HEADER}a[sound:a.mp3]\tb<img src=b.png>\n<img src=c.png>\td`;
    expect(parseCards(text)).toMatchObject({
      cards: [{ front: 'a', back: 'b' }],
      skippedRows: [{ line: 4, reason: 'media_only_front' }],
      droppedMedia: { imageCount: 1, soundCount: 1 },
    });
  });

  it.each([
    ['front', `${'<b>'.repeat(30_000)}a\tb`],
    ['back', `a\t${'<b>'.repeat(30_000)}b${'</b>'.repeat(30_000)}`],
  ])('skips a row whose %s has 30,000 nested tags', (_, row) => {
    expect(parseCards(`${HTML_HEADER}x\ty\n${row}`)).toMatchObject({
      cards: [{ front: 'x', back: 'y' }],
      skippedRows: [{ line: 4, reason: 'too_many_tags' }],
    });
  });

  it('converts a side with 2,000 nested tags', () => {
    const { cards } = parseCards(`${HTML_HEADER}${'<b>'.repeat(2000)}a\tb`);
    expect(cards).toEqual([{ front: 'a', back: 'b' }]);
  });

  it('detects markup in an export without directives', () => {
    expect(parseCards('x\ta<br>b').cards).toEqual([{ front: 'x', back: 'a\nb' }]);
  });

  it.each(['<br>,line break', 'What does <br> do?,breaks', 'List<String>,a <b>list</b>'])(
    'keeps the tags that %j mentions',
    (text) => {
      expect(parseCards(text).appliedOptions.isHtml).toBe(false);
    },
  );
});

describe('cloze notes', () => {
  it.each([
    ['{{c2::Oslo}} is in {{c1::Norway::country}}', ['Oslo is in [country]', '[...] is in Norway']],
    ['{{c1::a}} and {{c1::b}}', ['[...] and [...]']],
    ['{{c1::a {{c2::b}}}} c', ['[...] c', 'a [...] c']],
    ['{{c1,2::a}}, {{c2::b}}', ['[...], b', '[...], [...]']],
  ])('makes one card for each number in %j', (text, expectedFronts) => {
    expect(parseCards(text).cards.map(({ front }) => front)).toEqual(expectedFronts);
  });

  it('puts the complete text and the second field on the back', () => {
    const { cards } = parseCards('{{c1::Oslo::city}} is cold\tIn winter');
    expect(cards).toEqual([{ front: '[city] is cold', back: 'Oslo is cold\n\nIn winter' }]);
  });

  it('keeps an unclosed marker as text', () => {
    expect(parseCards('{{c1::a\tb').cards).toEqual([{ front: '{{c1::a', back: 'b' }]);
  });

  it('skips a marker that hides only an image', () => {
    const { skippedRows } = parseCards(`${HTML_HEADER}Flag: {{c1::<img src=a.png>}}\t`);
    expect(skippedRows).toEqual([{ line: 3, reason: 'media_only_back' }]);
  });
});
