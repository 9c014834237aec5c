import path from 'node:path';

import { getName } from '../../src/content/names';
import { GAP_OPTIONS } from '../../src/domain/records';

export const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets/audio');

/** The playlist's gaps between names. */
export const SILENCE_DURATIONS_SECONDS: readonly number[] = GAP_OPTIONS.filter((gap) => gap > 0);

export const CREDIT_FILE_NAME = 'credit.json';

/** Outside these bounds, a recording holds less than one name, or more. */
export const MIN_SPEECH_SECONDS = 0.4;
export const MAX_SPEECH_SECONDS = 8;

export const MAX_TOTAL_BYTES = 2_000_000;

export function getClipFileName(nameId: number): string {
  return getName(nameId).audioFile;
}

export function getSilenceFileName(durationSeconds: number): string {
  return `silence-${durationSeconds}s.mp3`;
}
