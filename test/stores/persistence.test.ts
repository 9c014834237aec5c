import fc from 'fast-check';

import { INITIAL_RECORDS } from '@/domain/records';
import { buildPairsBest, buildStreak } from '@test/builders';
import { createFakeStorage } from '@test/fakes/fakeStorage';
import STORED_ENTRIES from '@test/fixtures/format-v1.json';

import { createLearner } from './learningHarness';
import { createFilledStorage, openStorage, readRecords } from './persistenceHarness';

const STREAK_KEY = 'ihsa.streak';
const STREAK_BACKUP_KEY = 'ihsa.streak.backup';
const NEWER_TEXT = '{"version":2,"days":[1,2]}';
const streak = buildStreak();
const pairsBests = [buildPairsBest()];

let storedRecords;

beforeAll(async () => {
  storedRecords = await readRecords(createFilledStorage());
});

afterEach(() => jest.useRealTimers());

test('a first launch has the initial records, no problem, and writes nothing', async () => {
  const storage = createFakeStorage();
  const app = await openStorage(storage);
  expect(app.getRecords()).toEqual(INITIAL_RECORDS);
  expect(app.loadProblem).toBeNull();
  expect(storage.entries.size).toBe(0);
});

test('a change writes only the key of its record', async () => {
  const storage = createFakeStorage();
  await (await openStorage(storage)).saveRecords({ streak });
  expect([...storage.entries.keys()]).toEqual([STREAK_KEY]);
});

test('any learning actions, on any dates, are read back whole by the next launch', async () => {
  const nameId = fc.integer({ min: 98, max: 99 });
  const action = fc.oneof(
    { weight: 6, arbitrary: fc.tuple(fc.constant('recordAnswer'), nameId, fc.boolean()) },
    fc.tuple(fc.constantFrom('recordReading', 'markNameAsLearned', 'markNameForReview'), nameId),
    fc.constantFrom(
      ['finishFlashcards', { knownCount: 0, missedIds: [1] }],
      ['finishQuiz', { direction: 'arToMeaning', total: 1, missedIds: [99] }],
      ['finishPairs', { level: 8, moves: 8, seconds: 0 }],
    ),
  );
  const steps = fc.array(fc.tuple(fc.constantFrom(-3, -1, 0, 1, 30, 900), action), {
    minLength: 30,
  });

  await fc.assert(
    fc.asyncProperty(steps, async (history) => {
      const storage = createFakeStorage();
      const app = await openStorage(storage);
      const learner = createLearner(app.recordStore);
      for (const [dayCount, [actionName, ...actionArguments]] of history) {
        learner.advanceDays(dayCount);
        learner.actions[actionName](...actionArguments);
      }
      await app.saveRecords({});
      expect(await readRecords(storage)).toEqual(app.getRecords());
    }),
    { numRuns: 30 },
  );
});

test('reads delayed by 2 s hold back the records, and nothing is written meanwhile', async () => {
  jest.useFakeTimers();
  const storage = createFilledStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  const onLoad = jest.fn();
  storage.delayReads(2000);
  readRecords(storage).then(onLoad);

  await jest.advanceTimersByTimeAsync(1999);
  expect(onLoad).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onLoad).toHaveBeenCalledWith(storedRecords);
  expect(setItem).not.toHaveBeenCalled();
});

describe('a corrupt value', () => {
  test.each(Object.keys(INITIAL_RECORDS))('in %s resets that record only', async (name) => {
    const key = `ihsa.${name}`;
    const app = await openStorage(createFilledStorage({ [key]: STORED_ENTRIES[key].slice(0, -9) }));
    expect(app.getRecords()).toEqual({ ...storedRecords, [name]: INITIAL_RECORDS[name] });
    expect(app.loadProblem).toBe('corrupt');
  });

  test.each([
    ['truncated JSON', '{"version":1,"da'],
    ['a wrong shape', '{"version":1,"data":[3]}'],
    ['an empty string', ''],
  ])('(%s) is copied to the backup key, and reported by one launch only', async (_, text) => {
    const storage = createFilledStorage({ [STREAK_KEY]: text });
    expect((await openStorage(storage)).loadProblem).toBe('corrupt');
    expect((await openStorage(storage)).loadProblem).toBeNull();
    expect(storage.entries.get(STREAK_BACKUP_KEY)).toBe(text);
  });

  test('in one entry leaves the other entries stored', async () => {
    const text = JSON.stringify({ version: 1, data: [{ level: 5 }, ...pairsBests] });
    const storage = createFilledStorage({ 'ihsa.pairsBests': text });
    await openStorage(storage);
    expect((await readRecords(storage)).pairsBests).toEqual(pairsBests);
  });

  test('is not overwritten when its backup cannot be written', async () => {
    const storage = createFilledStorage({ [STREAK_KEY]: '{' });
    storage.failWrites(STREAK_BACKUP_KEY);
    const app = await openStorage(storage);
    await app.saveRecords({ streak });
    expect(storage.entries.get(STREAK_KEY)).toBe('{');
    expect(app.loadProblem).toBe('unreadable');
  });

  test('that has a backup is saved by the next change when its repair fails', async () => {
    const storage = createFilledStorage({ [STREAK_KEY]: '{' });
    storage.failWrites(STREAK_KEY);
    const app = await openStorage(storage);
    storage.stopFailing();
    await app.saveRecords({ streak });
    expect((await readRecords(storage)).streak).toEqual(streak);
  });
});

describe.each([
  ['a read that throws', 'unreadable', (storage) => storage.failReads(STREAK_KEY)],
  ['a newer version', 'newerVersion', (storage) => storage.entries.set(STREAK_KEY, NEWER_TEXT)],
])('after %s', (_, expectedProblem, causeProblem) => {
  let storage;

  beforeEach(() => {
    storage = createFilledStorage();
    causeProblem(storage);
  });

  test('only that record starts from its initial state, and the problem is reported', async () => {
    const app = await openStorage(storage);
    expect(app.getRecords()).toEqual({ ...storedRecords, streak: INITIAL_RECORDS.streak });
    expect(app.loadProblem).toBe(expectedProblem);
  });

  test('its key is never overwritten, while the other records are saved', async () => {
    const text = storage.entries.get(STREAK_KEY);
    await (await openStorage(storage)).saveRecords({ streak, pairsBests });
    expect(storage.entries.get(STREAK_KEY)).toBe(text);
    expect((await readRecords(storage)).pairsBests).toEqual(pairsBests);
  });

  test('that problem is reported rather than a corrupt record', async () => {
    storage.entries.set('ihsa.progress', '{');
    expect((await openStorage(storage)).loadProblem).toBe(expectedProblem);
  });

  test('a reset deletes its key', async () => {
    await (await openStorage(storage)).resetProgress();
    expect(storage.entries.has(STREAK_KEY)).toBe(false);
  });

  test('the record is saved again after a reset', async () => {
    const app = await openStorage(storage);
    await app.resetProgress();
    await app.saveRecords({ streak });
    storage.stopFailing();
    expect((await readRecords(storage)).streak).toEqual(streak);
  });
});

describe('a write that throws', () => {
  let storage, app;

  beforeEach(async () => {
    storage = createFilledStorage();
    app = await openStorage(storage);
    storage.failWrites(STREAK_KEY);
    await app.saveRecords({ streak });
  });

  test('is reported, and the change stays in memory', () => {
    expect(app.onWriteError).toHaveBeenCalledTimes(1);
    expect(app.getRecords().streak).toEqual(streak);
  });

  test('does not block the other records', async () => {
    await app.saveRecords({ pairsBests });
    expect(await readRecords(storage)).toEqual({ ...storedRecords, pairsBests });
  });

  test('is written again by the next change, of any record', async () => {
    storage.stopFailing();
    await app.saveRecords({ pairsBests });
    expect(await readRecords(storage)).toEqual({ ...storedRecords, streak, pairsBests });
  });
});
