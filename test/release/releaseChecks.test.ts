import { getViolations } from '../../scripts/releaseChecks';

const VALID_SUMMARY = {
  platform: 'android',
  bytecodeBytes: 5_000_000,
  exportBytes: 9_000_000,
  sources: ['/index.ts', '/src/App.tsx', '/node_modules/library/dev/index.js'],
};

test("accepts an export at its size limits, with a library's own dev directory", () => {
  expect(getViolations(VALID_SUMMARY)).toEqual([]);
});

test.each(['/dev/index.tsx', '/test/fakes/fake.ts', '/e2e/flow.ts'])(
  'rejects a bundle that contains %s',
  (source) => {
    expect(getViolations({ ...VALID_SUMMARY, sources: ['/index.ts', source] })).toEqual([
      `android: the bundle contains ${source}`,
    ]);
  },
);

test.each([
  ['Android bytecode over 5 MB', { bytecodeBytes: 5_000_001 }],
  ['an export over 9 MB', { platform: 'ios', exportBytes: 9_000_001 }],
  ['an export without bytecode', { bytecodeBytes: 0 }],
  ['a source map without the entry file', { sources: [] }],
])('rejects %s', (_, changes) => {
  expect(getViolations({ ...VALID_SUMMARY, ...changes })).toHaveLength(1);
});
