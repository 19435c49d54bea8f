/** X11 keysyms, which RFB uses for key events (RFC 6143, section 7.5.4). */
export const KEYSYMS = {
  backspace: 0xff08,
  tab: 0xff09,
  enter: 0xff0d,
  escape: 0xff1b,
  left: 0xff51,
  up: 0xff52,
  right: 0xff53,
  down: 0xff54,
} as const;

export type KeyName = keyof typeof KEYSYMS;

const MAX_LATIN1_CODE_POINT = 0xff;
const UNICODE_KEYSYM_OFFSET = 0x0100_0000;

/** Omits control characters: a pasted line break would confirm an entry on the panel. */
export function convertTextToKeysyms(text: string): number[] {
  return Array.from(text.normalize('NFC').replace(/[\x00-\x1f\x7f-\x9f]/g, ''), (character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return codePoint <= MAX_LATIN1_CODE_POINT ? codePoint : UNICODE_KEYSYM_OFFSET + codePoint;
  });
}
