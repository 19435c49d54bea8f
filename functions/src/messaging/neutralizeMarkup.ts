/** The distance from an ASCII character to its full-width form in Unicode. */
const FULL_WIDTH_OFFSET = 0xfee0;

/** An underscore inside a word, and an ampersand that starts no entity, are not markup. */
const MARKUP_CHARACTERS = /[<>@*~`[\]\\]|&(?=#?\w+;)|(?<![a-z\d])_|_(?![a-z\d])/gi;

/**
 * Keeps `text` from forming a mention, a disguised link or formatting. Chat tools share no escape
 * syntax, so the characters of their markup are replaced with the full-width forms.
 */
export function neutralizeMarkup(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(MARKUP_CHARACTERS, (character) =>
      String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
    );
}
