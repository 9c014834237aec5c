import { isNameId, NAME_IDS } from '../content/names';
import { getTheme } from '../content/themes';
import type { ThemeId } from '../content/types';
import { toWesternDigits } from './digits';
import { getMasteryState } from './mastery';
import type { ByNameId, NameProgress } from './records';

export const SOURCE_KINDS = ['all', 'notMastered', 'theme', 'range'] as const;

export type SourceKind = (typeof SOURCE_KINDS)[number];

/** The bounds of a number range, as typed. */
export interface RangeInput {
  readonly first: string;
  readonly last: string;
}

/** The names to drill. The theme and the range are kept while another kind is selected. */
export interface NameSource {
  readonly kind: SourceKind;
  readonly themeId: ThemeId;
  readonly range: RangeInput;
}

export const DEFAULT_SOURCE: NameSource = {
  kind: 'all',
  themeId: 'mercy',
  range: { first: '1', last: '10' },
};

function parseBound(text: string): number {
  const digits = toWesternDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : Number.NaN;
}

export function getRangeError(range: RangeInput): 'outOfBounds' | 'reversed' | null {
  const firstId = parseBound(range.first);
  const lastId = parseBound(range.last);
  if (!isNameId(firstId) || !isNameId(lastId)) {
    return 'outOfBounds';
  }
  return firstId > lastId ? 'reversed' : null;
}

/** An invalid range has no names. */
export function getSourceIds(
  { kind, themeId, range }: NameSource,
  progress: ByNameId<NameProgress>,
): readonly number[] {
  switch (kind) {
    case 'all':
      return NAME_IDS;
    case 'notMastered':
      return NAME_IDS.filter((nameId) => getMasteryState(progress, nameId) !== 'mastered');
    case 'theme':
      return getTheme(themeId).nameIds;
    case 'range':
      return getRangeError(range)
        ? []
        : NAME_IDS.slice(parseBound(range.first) - 1, parseBound(range.last));
  }
}
