import type { ExecFileException } from 'node:child_process';

import { MAX_SPEECH_SECONDS, MIN_SPEECH_SECONDS } from './assetFormat';
import { analyzeAudio, runFfmpeg } from './ffmpeg';

const SAMPLE_RATE_HZ = 24_000;
const TARGET_LOUDNESS_LUFS = -17;
/** Below this, a file holds only background noise, which normalisation would amplify. */
const MIN_SOURCE_LOUDNESS_LUFS = -55;

const SILENCE_THRESHOLD_DB = -40;
/** Longer than the closure of a doubled stop, so that a name is never split at one. */
const MIN_SILENCE_SECONDS = 0.5;
/** An isolated sound shorter than this is a click. */
const MAX_CLICK_SECONDS = 0.15;
/** Kept on both sides of the speech, for weak consonants (ف, ث, ه) under the threshold. */
const MARGIN_SECONDS = 0.1;
const FADE_SECONDS = 0.02;
const END_PADDING_SECONDS = 0.2;

const MONO_FILTER = `aformat=sample_fmts=flt:channel_layouts=mono:sample_rates=${SAMPLE_RATE_HZ}`;
/** With a second of silence at each end, every sound lies between two detected silences. */
const SURROUND_WITH_SILENCE_FILTER = 'adelay=1000,apad=pad_dur=1,asetpts=N/SR/TB';

const ENCODER_ARGUMENTS = [
  ...['-codec:a', 'libmp3lame', '-b:a', '48k'],
  // Without tags or a version string, a second run produces identical bytes.
  ...['-map_metadata', '-1', '-bitexact', '-id3v2_version', '0'],
];

/** A defect of one source file, as opposed to a failure of the tools. */
export class InvalidRecordingError extends Error {}

interface Interval {
  readonly startSeconds: number;
  readonly endSeconds: number;
}

async function measureLoudness(sourcePath: string): Promise<number> {
  const log = await analyzeAudio(sourcePath, [MONO_FILTER, 'ebur128=framelog=verbose']).catch(
    (error: ExecFileException) => {
      // A numeric code is ffmpeg's exit status; "ENOENT" means that ffmpeg is not installed.
      throw typeof error.code === 'number' ? new InvalidRecordingError('cannot be decoded') : error;
    },
  );
  return Number([...log.matchAll(/I:\s+(\S+) LUFS/g)].at(-1)?.[1]);
}

/** Returns the span from the first sound to the last, isolated clicks excluded. */
async function findSpeech(sourcePath: string, filters: readonly string[]): Promise<Interval> {
  const log = await analyzeAudio(sourcePath, [
    ...filters,
    `silencedetect=noise=${SILENCE_THRESHOLD_DB}dB:duration=${MIN_SILENCE_SECONDS}`,
  ]);
  const sounds = [...log.matchAll(/silence_end: (\S+).*?silence_start: (\S+)/gs)]
    .map(([, start, end]) => ({ startSeconds: Number(start), endSeconds: Number(end) }))
    .filter((sound) => sound.endSeconds - sound.startSeconds > MAX_CLICK_SECONDS);
  return { startSeconds: sounds[0]?.startSeconds ?? 0, endSeconds: sounds.at(-1)?.endSeconds ?? 0 };
}

/** Normalises, trims, pads and encodes one recording, synthetic or human. */
export async function processClip(sourcePath: string, outputPath: string): Promise<void> {
  const loudness = await measureLoudness(sourcePath);
  if (!(loudness >= MIN_SOURCE_LOUDNESS_LUFS)) {
    throw new InvalidRecordingError(`is silent or too short to measure (${loudness} LUFS)`);
  }

  // Gain comes before trimming, so that one threshold suits quiet and loud sources.
  const gainFilter = `volume=${TARGET_LOUDNESS_LUFS - loudness}dB`;
  const sourceFilters = [MONO_FILTER, gainFilter, SURROUND_WITH_SILENCE_FILTER];
  const { startSeconds, endSeconds } = await findSpeech(sourcePath, sourceFilters);
  const speechSeconds = endSeconds - startSeconds;
  if (speechSeconds < MIN_SPEECH_SECONDS || speechSeconds > MAX_SPEECH_SECONDS) {
    throw new InvalidRecordingError(
      `has ${speechSeconds.toFixed(1)} s of sound; ` +
        `expected ${MIN_SPEECH_SECONDS} to ${MAX_SPEECH_SECONDS} s`,
    );
  }

  const trimmedSeconds = speechSeconds + 2 * MARGIN_SECONDS;
  const filters = [
    ...sourceFilters,
    `atrim=start=${startSeconds - MARGIN_SECONDS}:duration=${trimmedSeconds},asetpts=N/SR/TB`,
    `afade=type=in:duration=${FADE_SECONDS}`,
    `afade=type=out:duration=${FADE_SECONDS}:start_time=${trimmedSeconds - FADE_SECONDS}`,
    `apad=pad_dur=${END_PADDING_SECONDS}`,
    'alimiter=limit=-2dB:level=false',
  ];
  await runFfmpeg([
    ...['-i', sourcePath, '-map', '0:a:0', '-af', filters.join(',')],
    ...ENCODER_ARGUMENTS,
    outputPath,
  ]);
}

/** Encodes a silence in the format of the clips. */
export async function createSilence(durationSeconds: number, outputPath: string): Promise<void> {
  await runFfmpeg([
    ...['-f', 'lavfi', '-i', `anullsrc=sample_rate=${SAMPLE_RATE_HZ}:channel_layout=mono`],
    ...['-t', String(durationSeconds)],
    ...ENCODER_ARGUMENTS,
    outputPath,
  ]);
}
