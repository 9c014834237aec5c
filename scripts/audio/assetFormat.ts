import path from 'node:path';

export const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets/audio');

export const NAME_IDS: readonly number[] = Array.from({ length: 99 }, (_, index) => index + 1);

/** The playlist's gaps between names. */
export const SILENCE_DURATIONS_SECONDS: readonly number[] = [1, 3];

export const CREDIT_FILE_NAME = 'credit.json';

/** Outside these bounds, a recording holds less than one name, or more. */
export const MIN_SPEECH_SECONDS = 0.4;
export const MAX_SPEECH_SECONDS = 8;

export const MAX_TOTAL_BYTES = 2_000_000;

export function getClipFileName(nameId: number): string {
  return `${String(nameId).padStart(3, '0')}.mp3`;
}

export function getSilenceFileName(durationSeconds: number): string {
  return `silence-${durationSeconds}s.mp3`;
}
