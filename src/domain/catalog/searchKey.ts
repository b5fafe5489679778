const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

const KANA_VARIANTS = 'ァィゥェォッャュョヮヵヶヴヂヅ';
const KANA_REPLACEMENTS = 'アイウエオツヤユヨワカケブジズ';
const KANA_VARIANT_PATTERN = new RegExp(`[${KANA_VARIANTS}]`, 'g');

/** Precedes every number in a key, so that `5` matches `5mg` and neither `2.5mg` nor `25mg`. */
const NUMBER_MARK = '#';
const IGNORED_PATTERN = /[\s#ー・、。,'"「」『』【】()[\]<>]/g;

/** The kana of each vowel, and the kana that spells out a long-vowel mark after them. */
const VOWEL_ROWS = [
  { row: 'アカガサザタダナハバパマヤラワ', longVowel: 'ア' },
  { row: 'イキギシジチニヒビピミリ', longVowel: 'イ' },
  { row: 'ウクグスズツヌフブプムユル', longVowel: 'ウ' },
  { row: 'エケゲセゼテデネヘベペメレ', longVowel: 'イ' },
  { row: 'オコゴソゾトドノホボポモヨロ', longVowel: 'ウ' },
];

const foldKana = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ぁ-ゖ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(KANA_VARIANT_PATTERN, (kana) => KANA_REPLACEMENTS.charAt(KANA_VARIANTS.indexOf(kana)))
    .replace(/[-‐−–—―~〜]/g, 'ー');

const compactText = (foldedText: string) =>
  foldedText.replace(IGNORED_PATTERN, '').replace(/\d[\d.]*/g, `${NUMBER_MARK}$&`);

/** Returns one text for all spellings of `text`: either kana, width, case, spacing or long vowels. */
export const toSearchKey = (text: string) => compactText(foldKana(text));

const spellOutLongVowels = (text: string) =>
  VOWEL_ROWS.reduce(
    (result, { row, longVowel }) =>
      result.replace(new RegExp(`([${row}])ー`, 'g'), `$1${longVowel}`),
    text,
  );

const removeLongVowels = (text: string) =>
  VOWEL_ROWS.reduce(
    (result, { row, longVowel }) =>
      result.replace(new RegExp(`([${row}])[${row.charAt(0)}${longVowel}]`, 'g'), '$1'),
    text,
  );

const splitIntoWords = (foldedText: string) =>
  foldedText
    .split(/\s/)
    .flatMap((word) => compactText(word).split(new RegExp(`(?=${NUMBER_MARK})`)))
    .filter(Boolean);

/**
 * Returns the search keys of the words of `query`: as typed, then in each other spelling of its
 * long vowels (ギョーザ as ぎょうざ, かろなある as カロナール).
 */
export function getQuerySpellings(query: string): string[][] {
  const text = foldKana(query);
  return [...new Set([text, spellOutLongVowels(text), removeLongVowels(text)])].map(splitIntoWords);
}
