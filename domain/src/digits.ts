// Arabic-Indic, then the Indian scripts from Devanagari to Malayalam.
const OTHER_DIGITS =
  /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF\u0A66-\u0A6F\u0AE6-\u0AEF\u0B66-\u0B6F\u0BE6-\u0BEF\u0C66-\u0C6F\u0CE6-\u0CEF\u0D66-\u0D6F]/g;

function digitValue(digit: string): string {
  const code = digit.charCodeAt(0);
  return String((code < 0x900 ? code : code - 6) & 0xf);
}

/** Folds what keyboards and pasted text vary in: other scripts' digits, curly quotes, primes and unseen marks. */
export function plainCharacters(text: string): string {
  return text
    .replace(OTHER_DIGITS, digitValue)
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, '');
}
