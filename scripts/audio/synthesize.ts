import path from 'node:path';
import { parseArgs } from 'node:util';

import { ASSET_DIRECTORY } from './assetFormat';
import { buildAssets } from './buildAssets';
import { SYNTHETIC_CREDIT } from './credit';
import { synthesizeSpeech } from './espeak';
import { NAME_PHONEMES } from './phonemes';
import { runCommand } from './runCommand';
import { withTemporaryDirectory } from './temporaryDirectory';

runCommand(async () => {
  const { values } = parseArgs({
    options: { 'output-directory': { type: 'string', default: ASSET_DIRECTORY } },
  });
  const outputDirectory = values['output-directory'];

  await withTemporaryDirectory(async (sourceDirectory) => {
    for (const [index, phonemes] of NAME_PHONEMES.entries()) {
      await synthesizeSpeech(phonemes, path.join(sourceDirectory, `${index + 1}.wav`));
    }
    await buildAssets({ sourceDirectory, outputDirectory, credit: SYNTHETIC_CREDIT });
  });
  console.log(`Wrote the synthetic clips and their credit to ${outputDirectory}`);
});
