import { readdirSync } from 'node:fs';

import { createDirectory, readCredit, runNpmScript } from './audioFixtures';

const outputDirectory = createDirectory();
let result;

beforeAll(() => {
  result = runNpmScript('audio:synthesize', ['--output-directory', outputDirectory]);
});

test('succeeds', () => {
  expect(result).toMatchObject({ status: 0, stderr: '' });
});

test('writes 99 clips, 2 silences and the credit', () => {
  expect(readdirSync(outputDirectory)).toHaveLength(102);
});

test('credits a synthetic voice', () => {
  expect(readCredit(outputDirectory)).toEqual({
    kind: 'synthetic',
    text: expect.stringContaining('voix de synthèse'),
    licenseUrl: null,
  });
});
