import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { parseFile } from 'music-metadata';

import { NAMES } from '@/content/names';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets/audio');
const CLIP_FILE_NAMES = NAMES.map((name) => name.audioFile);
const SILENCE_FILE_NAMES = ['silence-1s.mp3', 'silence-3s.mp3'];

function getAssetPath(fileName) {
  return path.join(ASSET_DIRECTORY, fileName);
}

async function readFormat(fileName) {
  return (await parseFile(getAssetPath(fileName), { duration: true })).format;
}

test('the directory holds the 99 clips, the silences and the credit', () => {
  const fileNames = readdirSync(ASSET_DIRECTORY).filter((fileName) => !fileName.startsWith('.'));

  expect(fileNames.sort()).toEqual([...CLIP_FILE_NAMES, 'credit.json', ...SILENCE_FILE_NAMES]);
});

// An iOS playlist reports no error for a broken file, so the app itself cannot detect one.
test.each(CLIP_FILE_NAMES)('%s has a plausible duration for one name', async (fileName) => {
  const { duration } = await readFormat(fileName);

  expect(duration).toBeGreaterThan(0.75);
  expect(duration).toBeLessThan(8.6);
});

test.each([1, 3])('silence-%ds.mp3 lasts as long as its gap', async (seconds) => {
  const { duration } = await readFormat(`silence-${seconds}s.mp3`);

  expect(Math.abs(duration - seconds)).toBeLessThan(0.1);
});

test('every clip and silence is a mono MP3 at one sample rate', async () => {
  for (const fileName of [...CLIP_FILE_NAMES, ...SILENCE_FILE_NAMES]) {
    expect(await readFormat(fileName)).toMatchObject({
      codec: 'MPEG 2 Layer 3',
      numberOfChannels: 1,
      sampleRate: 24_000,
    });
  }
});

test('no two names share a recording', () => {
  const contents = CLIP_FILE_NAMES.map((fileName) => readFileSync(getAssetPath(fileName), 'hex'));

  expect(new Set(contents).size).toBe(99);
});

test('the audio files total at most 2 MB', () => {
  const totalBytes = [...CLIP_FILE_NAMES, ...SILENCE_FILE_NAMES]
    .map((fileName) => statSync(getAssetPath(fileName)).size)
    .reduce((sum, size) => sum + size);

  expect(totalBytes).toBeLessThanOrEqual(2_000_000);
});

test('the credit has a kind, a text and an optional licence URL', () => {
  const credit = JSON.parse(readFileSync(getAssetPath('credit.json'), 'utf8'));

  expect(credit).toEqual({
    kind: expect.stringMatching(/^(synthetic|human)$/),
    text: expect.stringMatching(credit.kind === 'synthetic' ? /voix de synthèse/ : /\S/),
    licenseUrl: credit.licenseUrl === null ? null : expect.stringMatching(/^https?:\/\//),
  });
});
