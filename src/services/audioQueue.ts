import type { AudioSource } from 'expo-audio';

import type { GapSeconds } from '@/domain/records';

import { GAP_ASSETS, NAME_ASSETS } from './audioAssets';

/** The items of the native playlist, and the mapping between their indexes and the names'. */
export interface AudioQueue {
  readonly sources: AudioSource[];
  getItemIndex(nameIndex: number): number;
  /** For a gap, returns the index of the name before it. */
  getNameIndex(itemIndex: number): number;
  getNextItemIndex(itemIndex: number): number;
  isGap(itemIndex: number): boolean;
}

/** The last name has a gap too, so that turning repeat on needs no other queue. */
export function createAudioQueue(gapSeconds: GapSeconds): AudioQueue {
  const gapAsset = GAP_ASSETS[gapSeconds];
  const sources = NAME_ASSETS.flatMap((asset) => (gapAsset === null ? [asset] : [asset, gapAsset]));
  const itemsPerName = sources.length / NAME_ASSETS.length;
  return {
    sources,
    getItemIndex: (nameIndex) => nameIndex * itemsPerName,
    getNameIndex: (itemIndex) => Math.floor(itemIndex / itemsPerName),
    getNextItemIndex: (itemIndex) => (itemIndex + 1) % sources.length,
    isGap: (itemIndex) => itemIndex % itemsPerName !== 0,
  };
}
