import { copyFileSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  createDirectory,
  createSourceDirectory,
  readCredit,
  readDirectoryContents,
  runNpmScript,
} from './audioFixtures';

const PREVIOUS_CONTENTS = { '001.mp3': 'previous clip', 'credit.json': 'previous credit' };

function runImport(sourceDirectory) {
  const outputDirectory = createDirectory();
  for (const [fileName, content] of Object.entries(PREVIOUS_CONTENTS)) {
    writeFileSync(path.join(outputDirectory, fileName), content);
  }
  const { status, stderr } = runNpmScript('audio:import', [
    ...['--source-directory', sourceDirectory, '--output-directory', outputDirectory],
    ...['--credit', 'Voix de Samir', '--license-url', 'https://example.org/license'],
  ]);
  return { status, stderr, outputDirectory };
}

describe('with 99 valid recordings', () => {
  let result;
  beforeAll(() => {
    const sourceDirectory = createSourceDirectory();
    writeFileSync(path.join(sourceDirectory, 'notes.txt'), 'not a recording');
    result = runImport(sourceDirectory);
  });

  test('succeeds', () => {
    expect(result).toMatchObject({ status: 0, stderr: '' });
  });

  test('writes 99 clips, 2 silences and the credit', () => {
    expect(readdirSync(result.outputDirectory)).toHaveLength(102);
  });

  test('replaces the previous clip', () => {
    const clip = readFileSync(path.join(result.outputDirectory, '001.mp3'), 'utf8');

    expect(clip).not.toBe(PREVIOUS_CONTENTS['001.mp3']);
  });

  test('credits the reciter and states the changes', () => {
    expect(readCredit(result.outputDirectory)).toEqual({
      kind: 'human',
      text: expect.stringMatching(/^Voix de Samir\. Modifications/),
      licenseUrl: 'https://example.org/license',
    });
  });
});

describe('with defective recordings', () => {
  let result;
  beforeAll(() => {
    const directory = createSourceDirectory();
    rmSync(path.join(directory, '7.wav'));
    copyFileSync(path.join(directory, '50.wav'), path.join(directory, '050-retake.wav'));
    writeFileSync(path.join(directory, '99.wav'), 'not audio');
    result = runImport(directory);
  });

  test('exits with status 1', () => {
    expect(result.status).toBe(1);
  });

  test('reports every defect', () => {
    expect(result.stderr.trim().split('\n  ')).toEqual([
      '3 of 99 recordings are unusable:',
      'name 7: a file starting with 7 is missing',
      'name 50: several files match (050-retake.wav, 50.wav)',
      'name 99: 99.wav cannot be decoded',
    ]);
  });

  test('leaves the output directory unchanged', () => {
    expect(readDirectoryContents(result.outputDirectory)).toEqual(PREVIOUS_CONTENTS);
  });
});

test('replaces nothing when the clips would exceed 2 MB', () => {
  const { stderr, outputDirectory } = runImport(createSourceDirectory(3.5));

  expect(stderr).toContain('the limit is 2000000');
  expect(readDirectoryContents(outputDirectory)).toEqual(PREVIOUS_CONTENTS);
});
