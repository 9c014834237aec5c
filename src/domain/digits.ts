const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

export function toWesternDigits(text: string): string {
  // Both Arabic-Indic digit ranges start at a multiple of 16.
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
