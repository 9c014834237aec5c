import { NAME_COUNT } from '../content/names';

/** The zero-based position before or after `index`; null past either end, unless repeat wraps. */
export function getAdjacentIndex(
  index: number,
  offset: 1 | -1,
  isRepeating: boolean,
): number | null {
  const adjacentIndex = index + offset;
  if (isRepeating) {
    return (adjacentIndex + NAME_COUNT) % NAME_COUNT;
  }
  return adjacentIndex >= 0 && adjacentIndex < NAME_COUNT ? adjacentIndex : null;
}
