import type { Name } from './types';

export interface VerseSegments {
  readonly before: string;
  readonly highlight: string;
  readonly after: string;
}

/**
 * Splits verseAr around verseHighlight; the three segments concatenate to verseAr. Without a
 * highlight, `before` holds the whole verse.
 *
 * Only whole words match: a split inside a word would break the joining of its Arabic letters.
 */
export function splitVerse({
  verseAr,
  verseHighlight,
}: Pick<Name, 'verseAr' | 'verseHighlight'>): VerseSegments {
  // The leading space of the padded verse offsets that of the pattern, so the index fits verseAr.
  const startIndex = verseHighlight === null ? -1 : ` ${verseAr} `.indexOf(` ${verseHighlight} `);
  if (verseHighlight === null || startIndex === -1) {
    return { before: verseAr, highlight: '', after: '' };
  }

  return {
    before: verseAr.slice(0, startIndex),
    highlight: verseHighlight,
    after: verseAr.slice(startIndex + verseHighlight.length),
  };
}
