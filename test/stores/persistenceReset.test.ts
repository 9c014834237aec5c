import { INITIAL_RECORDS } from '@/domain/records';
import { buildStreak } from '@test/builders';

import { createFilledStorage, openStorage, readRecords } from './persistenceHarness';

const KEPT_KEYS = ['ihsa.reminder', 'ihsa.settings'];

const getKeys = (storage) => [...storage.entries.keys()].sort();

test('a reset clears the learning records and keeps the reminder and the settings', async () => {
  const storage = createFilledStorage();
  const app = await openStorage(storage);
  const { reminder, settings } = app.getRecords();

  expect(await app.resetProgress()).toBe(true);
  expect(app.getRecords()).toEqual({ ...INITIAL_RECORDS, reminder, settings });
  expect(await readRecords(storage)).toEqual(app.getRecords());
});

test('a reset deletes the keys and the backup keys of the learning records only', async () => {
  const storage = createFilledStorage({ 'ihsa.progress.backup': '{', 'ihsa.settings.backup': '{' });
  await (await openStorage(storage)).resetProgress();
  expect(getKeys(storage)).toEqual([...KEPT_KEYS, 'ihsa.settings.backup']);
});

test('a reset leaves unreadable settings protected from writes', async () => {
  const storage = createFilledStorage();
  const text = storage.entries.get('ihsa.settings');
  storage.failReads();
  const app = await openStorage(storage);
  await app.resetProgress();
  await app.saveRecords({ settings: { ...INITIAL_RECORDS.settings, language: 'ar' } });
  expect(storage.entries.get('ihsa.settings')).toBe(text);
});

test('a write that failed before a reset does not bring its record back', async () => {
  const storage = createFilledStorage();
  const app = await openStorage(storage);
  storage.failWrites();
  await app.saveRecords({ streak: buildStreak() });
  storage.stopFailing();
  await app.resetProgress();
  expect(getKeys(storage)).toEqual(KEPT_KEYS);
});

test('a reset that fails is reported, and completed by the next change', async () => {
  const storage = createFilledStorage();
  const app = await openStorage(storage);
  storage.failWrites();
  expect(await app.resetProgress()).toBe(false);
  expect(app.onWriteError).toHaveBeenCalled();

  storage.stopFailing();
  await app.saveRecords({ settings: INITIAL_RECORDS.settings });
  expect(getKeys(storage)).toEqual(KEPT_KEYS);
});
