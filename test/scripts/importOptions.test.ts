import { parseImportOptions } from '../../scripts/audio/importOptions';

const DIRECTORY_ARGUMENTS = ['--source-directory', 'recordings', '--credit', 'Voix de Samir'];

test.each(['owner@example.org', 'https://example.org/contact'])(
  'accepts %s as the contact for Commons',
  (contact) => {
    expect(parseImportOptions(['--contact', contact])).toMatchObject({
      source: 'commons',
      contact,
    });
  },
);

test('writes to assets/audio by default', () => {
  expect(parseImportOptions(DIRECTORY_ARGUMENTS).outputDirectory).toMatch(/assets.audio$/);
});

test('has no licence URL unless one is given', () => {
  expect(parseImportOptions(DIRECTORY_ARGUMENTS).credit.licenseUrl).toBeNull();
});

test.each([
  [[], '--contact must be'],
  [['--contact', 'Samir'], '--contact must be'],
  [['--contact', 'owner@example.org', '--credit', 'Samir'], 'require --source-directory'],
  [['--source-directory', 'recordings'], 'requires --credit'],
  [['--source-directory', 'recordings', '--credit', ' '], 'requires --credit'],
  [[...DIRECTORY_ARGUMENTS, '--contact', 'owner@example.org'], 'cannot be combined'],
  [[...DIRECTORY_ARGUMENTS, '--license-url', 'CC BY'], '--license-url must be'],
  [['--source-dir', 'recordings'], 'Unknown option'],
])('rejects %j', (args, expectedMessage) => {
  expect(() => parseImportOptions(args)).toThrow(expectedMessage);
});
