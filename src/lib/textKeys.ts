const COMBINING_MARKS = /[\u0300-\u036f]/g;
const PADDED_DIGIT_COUNT = 16;

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Removes the differences of case, accents and character width. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/[ßæœøłđı]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/**
 * Returns a key that sorts "Line 2" before "Line 10" under `<`. On Hermes, `Intl.Collator` makes a
 * call into the platform for every comparison.
 */
export function getNaturalSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}
