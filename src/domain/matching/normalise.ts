const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\u3164\ufeff]/g;
const ALREADY_FOLDED = /^[가-힣a-z0-9]*$/;

/** Composed Hangul and ordinary-width characters. NFKC would do both, but has crashed Hermes. */
export function plainText(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .normalize('NFC');
}

/** The form in which two texts are compared: plain, lower case and without spaces. */
export function foldText(text: string): string {
  if (ALREADY_FOLDED.test(text)) return text;
  return plainText(text.replace(/\s+/g, '').toLowerCase());
}
