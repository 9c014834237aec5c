import { readdirSync, readFileSync } from 'node:fs';

import { COMMONS_FILE_NAMES } from '../../scripts/audio/commonsFileNames';
import { importRecordings } from '../../scripts/audio/importRecordings';
import { createDirectory, createTone, readCredit } from './audioFixtures';
import { startLoopbackServer } from './loopbackServer';

const body = readFileSync(createTone(1, 'ogg'));

async function runImport(outputDirectory, getResponse) {
  const { baseUrl } = await startLoopbackServer(getResponse);
  await importRecordings(
    { source: 'commons', baseUrl, contact: 'owner@example.org', outputDirectory },
    { requestIntervalMs: 0, logProgress: () => {} },
  );
}

test('the file names are numbered 1 to 99 in order', () => {
  expect(COMMONS_FILE_NAMES.map((fileName) => parseInt(fileName, 10))).toEqual(
    Array.from({ length: 99 }, (_, index) => index + 1),
  );
});

describe('when the server has every file', () => {
  const outputDirectory = createDirectory();
  beforeAll(() => runImport(outputDirectory, () => ({ body })));

  test('writes 99 clips, 2 silences and the credit', () => {
    expect(readdirSync(outputDirectory)).toHaveLength(102);
  });

  test('credits the authors, the source, the licence and the changes', () => {
    expect(readCredit(outputDirectory)).toEqual({
      kind: 'human',
      text: expect.stringMatching(/Sadiq.*Baig.*Wikimedia Commons.*CC BY-SA 4\.0.*Modifications/),
      licenseUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
    });
  });
});

describe('when one file is missing and one is not audio', () => {
  const outputDirectory = createDirectory();
  let error;
  beforeAll(async () => {
    error = await runImport(outputDirectory, ({ url }) => {
      if (url.endsWith('03-al-malik.ogg')) return { status: 404 };
      return { body: url.endsWith('93-an-nur.ogg') ? '<html></html>' : body };
    }).catch((reason) => reason);
  });

  test('names both files', () => {
    expect(error.message).toMatch(/03-al-malik\.ogg is missing.*93-an-nur\.ogg cannot be decoded/s);
  });

  test('writes nothing', () => {
    expect(readdirSync(outputDirectory)).toEqual([]);
  });
});
