import { NAMES } from '@/content/names';
import { searchNames } from '@/domain/search';

export function findNameIds(predicate) {
  return NAMES.filter(predicate).map((name) => name.id);
}

export function searchIds(query) {
  return searchNames(query).map((name) => name.id);
}

export function getPrefixes(text) {
  return [...text].map((_, index) => text.slice(0, index + 1));
}
