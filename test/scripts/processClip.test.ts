import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parseFile } from 'music-metadata';

import { analyzeAudio } from '../../scripts/audio/ffmpeg';
import { processClip } from '../../scripts/audio/processClip';
import { createDirectory, createRecording, createTone, getToneSignal } from './audioFixtures';

/** Two margins of 0.1 s, 0.2 s of padding and about 0.06 s from the MP3 encoder. */
const ADDED_SECONDS = 0.46;

async function createClip(sourcePath) {
  const outputPath = path.join(createDirectory(), 'clip.mp3');
  await processClip(sourcePath, outputPath);
  return outputPath;
}

async function getKeptSeconds(tones, seconds) {
  const signal = tones.map(getToneSignal).join('+');
  const clipPath = await createClip(createRecording({ signal, seconds }));
  return (await parseFile(clipPath, { duration: true })).format.duration - ADDED_SECONDS;
}

test.each(['wav', 'ogg', 'm4a', 'flac', 'mp3'])('converts stereo %s to mono', async (extension) => {
  const { format } = await parseFile(await createClip(createTone(1, extension)));

  expect(format).toMatchObject({ numberOfChannels: 1, sampleRate: 24_000 });
});

test.each([0.01, 0.9])('brings a source of amplitude %d to -17 LUFS', async (amplitude) => {
  const signal = getToneSignal({ start: 0.5, end: 2.5, amplitude });
  const clipPath = await createClip(createRecording({ signal, seconds: 3 }));

  const log = await analyzeAudio(clipPath, ['ebur128=framelog=verbose']);

  expect(Math.abs(Number(/I:\s+(\S+) LUFS/.exec(log)[1]) + 17)).toBeLessThan(1);
});

test('trims the silence on both sides', async () => {
  expect(await getKeptSeconds([{ start: 1, end: 2 }], 4)).toBeCloseTo(1, 1);
});

test('pads a source that has no silence', async () => {
  expect(await getKeptSeconds([{ start: 0, end: 1 }], 1)).toBeCloseTo(1, 1);
});

test('trims isolated clicks', async () => {
  const tones = [
    { start: 0, end: 0.03 },
    { start: 1, end: 2 },
    { start: 3, end: 3.03 },
  ];

  expect(await getKeptSeconds(tones, 4)).toBeCloseTo(1, 1);
});

test('keeps the short release that follows the closure of a final stop', async () => {
  const tones = [
    { start: 1, end: 2 },
    { start: 2.3, end: 2.33 },
  ];

  expect(await getKeptSeconds(tones, 4)).toBeCloseTo(1.33, 1);
});

test('keeps both words around a pause', async () => {
  const tones = [
    { start: 0.5, end: 1 },
    { start: 2, end: 2.5 },
  ];

  expect(await getKeptSeconds(tones, 3)).toBeCloseTo(2, 1);
});

test('produces identical bytes on a second run', async () => {
  const sourcePath = createTone(1);

  expect(readFileSync(await createClip(sourcePath))).toEqual(
    readFileSync(await createClip(sourcePath)),
  );
});

test('rejects a file that is not audio', async () => {
  const sourcePath = path.join(createDirectory(), 'page.ogg');
  writeFileSync(sourcePath, '<html></html>');

  await expect(createClip(sourcePath)).rejects.toThrow('cannot be decoded');
});

test('rejects a silent file', async () => {
  const sourcePath = createRecording({ signal: '0', seconds: 2 });

  await expect(createClip(sourcePath)).rejects.toThrow('is silent');
});

test.each([0.2, 9])('rejects %d s of sound', async (end) => {
  const sourcePath = createRecording({ signal: getToneSignal({ end }), seconds: 10 });

  await expect(createClip(sourcePath)).rejects.toThrow('expected 0.4 to 8 s');
});
