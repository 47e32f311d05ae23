const DIACRITICS = /[\u0300-\u036f]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_CODE_OFFSET = 0x60;
const VOICING_MARKS = /[\u3099\u309a]/g;
const SMALL_KANA = /[っゃゅょ]/g;
const HAN_CHARACTERS = /[\u4e00-\u9fff]/g;

/** Pairs of a Traditional or Japanese character and its Simplified form. */
const HAN_VARIANT_PAIRS = [
  // Point names.
  '陽阳 攢攒 攅攒 頰颊 頬颊 車车 魚鱼 絲丝 糸丝 顴颧 倉仓 漿浆 關关 関关 溝沟 夾夹',
  '頭头 維维 門门 聽听 聴听 宮宫 會会 風风 後后 兌兑',
  // Location and meridian words.
  '額额 臉脸 頜颌 顎颌 脣唇 髮发 際际 鬢鬓 紋纹 樑梁 節节 線线 緣缘 邊边 側侧 內内',
  '兩两 間间 處处 與与 齊齐 經经 経经 脈脉 膽胆 腸肠',
].flatMap((pairs) => pairs.split(' '));
const SIMPLIFIED_BY_VARIANT = new Map(
  HAN_VARIANT_PAIRS.map((pair) => [pair.charAt(0), pair.charAt(1)]),
);

/** Whitespace, and ASCII, general and CJK punctuation. `ー` is the hyphen key of a Japanese IME. */
const SEPARATORS = /[\s!-/:-@[-`{-~·\u2000-\u206f−\u3000-\u303f・ー]+/g;
/** The gap and leading zeros between the prefix and the number of a code, as in `st 06`. */
const CODE_PADDING = /([a-z]) ?0*(\d)/g;
/** A run of Latin letters and digits, or a run of any other script. */
const TERMS = /[a-z\d]+|[^a-z\d ]+/g;

/** Romaji that a Japanese IME has not converted yet, as in `げいk`. */
const UNCONVERTED_ROMAJI = /([ぁ-ゖ])[a-z]{1,3}$/;
/** Two pinyin syllables with a tone number between them. One alone can be a code, such as `li4`. */
const NUMBERED_PINYIN = /[aeiou](?:ng?|r)?[1-5] ?[a-z]/;
const TONE_NUMBERS = /[1-5]/g;
/** Words for "acupoint". `の穴` is an opening, as in 鼻の穴 (nostril), and is kept. */
const CJK_ACUPOINT_WORDS = /^经穴|的?(?<!の)穴(?:位置?)?|の?つぼ|けつ$/g;
/** "Face", "location", "where" and "around", and an incomplete `のつぼ`. */
const CJK_STOP_WORDS =
  /^[面脸]部|^顔の?|[的の]?(?:位置|場所)|在哪[里儿]?|周围|の?(?:周|まわ)り|の(?:つほ?)?$/g;
const LATIN_STOP_WORDS = [
  'acupoint acupoints acupressure acupuncture point points pressure xue',
  'around face facial for is my near of on the where',
].flatMap((words) => words.split(' '));

/** Converts full-width forms and removes Latin diacritics, such as pinyin tone marks. */
export function removeDiacritics(text: string): string {
  return text.normalize('NFKD').replace(DIACRITICS, '').normalize('NFC');
}

/** Converts voiced and small hiragana to their plain forms, as Japanese dictionaries do. */
export function foldKana(text: string): string {
  return text
    .normalize('NFD')
    .replace(VOICING_MARKS, '')
    .replace(SMALL_KANA, (smallKana) => String.fromCharCode(smallKana.charCodeAt(0) + 1));
}

function normalizeText(text: string): string {
  return removeDiacritics(text)
    .toLowerCase()
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_CODE_OFFSET))
    .replace(HAN_CHARACTERS, (character) => SIMPLIFIED_BY_VARIANT.get(character) ?? character)
    .replace(SEPARATORS, ' ')
    .replace(CODE_PADDING, '$1$2');
}

function isStopWord(term: string, index: number, terms: readonly string[]): boolean {
  if (index < terms.length - 1) return LATIN_STOP_WORDS.includes(term);
  // The last term can be incomplete. A single term is kept, because `for` also starts `forehead`.
  return index > 0 && LATIN_STOP_WORDS.some((stopWord) => stopWord.startsWith(term));
}

function splitTerms(normalizedText: string): string[] {
  const terms = foldKana(normalizedText).match(TERMS) ?? [];
  return terms.filter((term, index) => !isStopWord(term, index, terms));
}

/** Splits `text` into terms that are independent of case, width, tone and script variant. */
export function tokenizeText(text: string): string[] {
  return splitTerms(normalizeText(text));
}

function removeToneNumbers(text: string): string {
  return NUMBERED_PINYIN.test(text) ? text.replace(TONE_NUMBERS, '') : text;
}

/** Like `tokenizeText`, but omits the parts of `query` that identify no point. */
export function tokenizeQuery(query: string): string[] {
  return splitTerms(
    removeToneNumbers(normalizeText(query))
      .replace(UNCONVERTED_ROMAJI, '$1')
      .replace(CJK_ACUPOINT_WORDS, ' ')
      .replace(CJK_STOP_WORDS, ' '),
  );
}
