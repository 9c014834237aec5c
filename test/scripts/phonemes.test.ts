import path from 'node:path';

import { synthesizeSpeech } from '../../scripts/audio/espeak';
import { NAME_PHONEMES } from '../../scripts/audio/phonemes';
import { NAMES } from '../../src/content/names';
import { transcribeArabic } from './arabicTranscription';
import { createDirectory } from './audioFixtures';

/** espeak-ng reports a doubled stop as "bː" and any other doubled consonant as "ss". */
function normalizeIpa(ipa) {
  return ipa.replace(/ˈ(.*) /, '$1').replace(/(dˤ|[btdq])ː/g, '$1$1');
}

test('the table has one entry per name', () => {
  expect(NAME_PHONEMES).toHaveLength(NAMES.length);
});

test.each([
  ['الْمَلِكُ', 'ʔalmˈalik'],
  ['السَّلَامُ', 'ʔassalˈaːm'],
  ['الْمُصَوِّرُ', 'ʔalmusˈa.wwir'],
  ['الْهَادِي', 'ʔalhˈaːdiː'],
  ['الْحَقُّ', 'ʔalħˈaqqə'],
])('the reference rules transcribe %s as %s', (arabic, expectedIpa) => {
  expect(transcribeArabic(arabic)).toBe(expectedIpa);
});

test.each(NAMES)('espeak-ng speaks name $id as its vowelled spelling reads', async (name) => {
  const outputPath = path.join(createDirectory(), 'speech.wav');

  const reportedIpa = await synthesizeSpeech(NAME_PHONEMES[name.id - 1], outputPath);

  expect(normalizeIpa(reportedIpa)).toBe(transcribeArabic(name.arabic));
});
