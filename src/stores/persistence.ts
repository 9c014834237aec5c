import { INITIAL_LEARNING_RECORDS, INITIAL_RECORDS, type Records } from '@/domain/records';
import type { KeyValueStorage } from '@/services/storage';

import {
  getBackupKey,
  getStorageKey,
  parseRecord,
  RECORD_NAMES,
  type RecordName,
  serializeRecord,
} from './recordFormat';
import { createRecordStore, type RecordStore } from './recordStore';
import { createWriteQueue, type StorageWrites } from './writeQueue';

/** Most serious first. */
const LOAD_PROBLEMS = ['newerVersion', 'unreadable', 'corrupt'] as const;

export type LoadProblem = (typeof LOAD_PROBLEMS)[number];

export interface PersistedRecords {
  recordStore: RecordStore;
  loadProblem: LoadProblem | null;
  /** Deletes the learning records. Resolves to whether they are gone from storage too. */
  resetProgress: () => Promise<boolean>;
}

interface LoadedRecord {
  name: RecordName;
  status: 'valid' | LoadProblem;
  value: Records[RecordName];
  text: string | null;
}

async function readRecord(storage: KeyValueStorage, name: RecordName): Promise<LoadedRecord> {
  const emptyRecord = { name, value: INITIAL_RECORDS[name], text: null };
  try {
    const text = await storage.getItem(getStorageKey(name));
    return text === null
      ? { ...emptyRecord, status: 'valid' }
      : { name, text, ...parseRecord(name, text) };
  } catch {
    return { ...emptyRecord, status: 'unreadable' };
  }
}

/** A corrupt record whose text cannot be copied is treated as unreadable, to preserve that text. */
async function backUpCorruptRecord(
  storage: KeyValueStorage,
  record: LoadedRecord,
): Promise<LoadedRecord> {
  if (record.status !== 'corrupt' || record.text === null) {
    return record;
  }
  try {
    await storage.setItem(getBackupKey(record.name), record.text);
    return record;
  } catch {
    return { ...record, status: 'unreadable' };
  }
}

/** Loads every record, then saves each change of the returned store. Never rejects. */
export async function loadRecords(
  storage: KeyValueStorage,
  onWriteError: () => void,
): Promise<PersistedRecords> {
  const readRecords = await Promise.all(RECORD_NAMES.map((name) => readRecord(storage, name)));
  const records = await Promise.all(
    readRecords.map((record) => backUpCorruptRecord(storage, record)),
  );

  const recordStore = createRecordStore({
    ...INITIAL_RECORDS,
    ...Object.fromEntries(records.map(({ name, value }) => [name, value])),
  });
  const enqueueWrites = createWriteQueue(storage, onWriteError);

  // Each corrupt value now has a backup, and is replaced with what was recovered from it.
  await enqueueWrites(
    records
      .filter(({ status }) => status === 'corrupt')
      .map(({ name, value }) => [getStorageKey(name), serializeRecord(name, value)]),
  );

  // These keys may hold intact data that this run cannot see, so they are never overwritten.
  const readOnlyNames = new Set(
    records
      .filter(({ status }) => status === 'unreadable' || status === 'newerVersion')
      .map(({ name }) => name),
  );

  recordStore.subscribe((state, previousState) => {
    const writes = RECORD_NAMES.filter(
      (name) => state[name] !== previousState[name] && !readOnlyNames.has(name),
    ).map((name) => [getStorageKey(name), serializeRecord(name, state[name])] as const);
    void enqueueWrites(writes);
  });

  function resetProgress(): Promise<boolean> {
    const learningNames = RECORD_NAMES.filter((name) => name in INITIAL_LEARNING_RECORDS);
    learningNames.forEach((name) => readOnlyNames.delete(name));
    recordStore.setState(INITIAL_LEARNING_RECORDS);
    const deletions: StorageWrites = learningNames
      .flatMap((name) => [getStorageKey(name), getBackupKey(name)])
      .map((key) => [key, null]);
    return enqueueWrites(deletions);
  }

  const loadProblem =
    LOAD_PROBLEMS.find((problem) => records.some(({ status }) => status === problem)) ?? null;
  return { recordStore, loadProblem, resetProgress };
}
