/**
 * Column names by meaning, in lower case and without accents. Translations share a meaning, which
 * tells the card `question,pregunta` from the header `question,answer`.
 */
const NAMES_BY_MEANING = {
  front:
    'front q question term word expression prompt phrase vocab vocabulary kanji hanzi concept abbreviation acronym country side1 sidea field1 column1 vorderseite frage begriff wort vokabel recto terme mot anverso frente pregunta termino palabra pergunta termo palavra fronte domanda termine parola voorkant vraag woord przod pytanie słowo otazka slovo soru kelime вопрос слово термин 表面 質問 問題 単語 用語 正面 问题 单词 앞면 질문 단어 سؤال السؤال كلمة الكلمة',
  back: 'back a answer definition meaning translation response explanation description capital side2 sideb field2 column2 ruckseite rueckseite antwort bedeutung ubersetzung verso reponse traduction reverso dorso respuesta definicion significado traduccion resposta definicao traducao retro risposta definizione significato traduzione achterkant antwoord betekenis vertaling tył odpowiedz tłumaczenie odpoved preklad cevap anlam ответ перевод определение значение 裏面 答え 解答 意味 定義 背面 答案 意思 释义 뒷면 답 정답 뜻 의미 جواب الجواب معنى المعنى',
  index: '# id guid no nr num number numero nummer index',
  deck: 'deck stapel mazo paquet',
  extra:
    'tag note notizen nota hint example beispiel exemple ejemplo reading pronunciation pinyin kana romaji category topic chapter lesson unit level extra image audio',
  english: 'english en englisch anglais ingles inglese engels angielski английский 英語 英语 영어',
  spanish: 'spanish es spanisch espagnol espanol spagnolo',
  french: 'french fr franzosisch francais frances francese',
  german: 'german de deutsch allemand aleman tedesco',
  italian: 'italian italienisch italien italiano',
  portuguese: 'portuguese portugiesisch portugais portugues',
  dutch: 'dutch nederlands',
  polish: 'polish polski',
  russian: 'russian russisch russe ruso русский',
  turkish: 'turkish turkce',
  arabic: 'arabic arabisch arabe العربية',
  japanese: 'japanese japanisch japonais japones 日本語',
  chinese: 'chinese mandarin chinesisch chinois chino 中文',
  korean: 'korean 한국어',
  latin: 'latin latein',
  greek: 'greek',
  swedish: 'swedish svenska',
  hebrew: 'hebrew',
  hindi: 'hindi',
};

const FILLER_WORDS = ['card', 'text', 'side', 'name', 'key', 'correct', 'of', 'the', 'in'];
const MAX_NAME_LENGTH = 40;

let meaningsByName: Map<string, string> | undefined;

function normalizeName(name: string): string {
  return name
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

function findMeaning(word: string): string | undefined {
  meaningsByName ??= new Map(
    Object.entries(NAMES_BY_MEANING).flatMap(([meaning, names]) =>
      normalizeName(names)
        .split(' ')
        .map((name) => [name, meaning] as const),
    ),
  );
  return meaningsByName.get(word) ?? meaningsByName.get(word.replace(/(...)s$/, '$1'));
}

/** Returns the sorted meanings of a cell such as `Spanish word`, or none if it is no column name. */
export function listNameMeanings(cell: string): string[] {
  if (cell.trim().length > MAX_NAME_LENGTH) return [];
  const words = normalizeName(cell)
    .replace(/\(.*\)/, '')
    .split(/[\s_.:*/-]+/)
    .filter(Boolean);
  const joinedMeaning = findMeaning(words.join(''));
  if (joinedMeaning) return [joinedMeaning];

  // Next to another word, `a` is an article.
  if (words.includes('a')) return [];
  const meanings = words.filter((word) => !FILLER_WORDS.includes(word)).map(findMeaning);
  return meanings.every((meaning) => meaning !== undefined) ? [...new Set(meanings)].sort() : [];
}
