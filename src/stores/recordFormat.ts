import * as v from 'valibot';

import { type ByNameId, INITIAL_RECORDS, type Records } from '@/domain/records';

import * as schemas from './recordSchemas';

const FORMAT_VERSION = 1;

export type RecordName = keyof Records;

export const RECORD_NAMES = Object.keys(INITIAL_RECORDS) as RecordName[];

export interface ParsedRecord<Value> {
  /** "corrupt": `value` holds the entries that are valid, or the initial state. */
  status: 'valid' | 'corrupt' | 'newerVersion';
  value: Value;
}

interface RecordCodec<Value> {
  /** Returns undefined when nothing in `data` is usable. */
  decode(data: unknown): ParsedRecord<Value> | undefined;
  encode(value: Value): unknown;
}

function createValueCodec<Value>(schema: v.GenericSchema<unknown, Value>): RecordCodec<Value> {
  return {
    decode(data) {
      const result = v.safeParse(schema, data);
      return result.success ? { status: 'valid', value: result.output } : undefined;
    },
    encode: (value) => value,
  };
}

function createListCodec<Entry>(schema: v.GenericSchema<Entry>): RecordCodec<readonly Entry[]> {
  return {
    decode(data) {
      if (!Array.isArray(data)) {
        return undefined;
      }
      const entries = data.filter((entry): entry is Entry => v.is(schema, entry));
      return { status: entries.length === data.length ? 'valid' : 'corrupt', value: entries };
    },
    encode: (entries) => entries,
  };
}

/** Stored as a list, and indexed by `nameId` in memory. */
function createByNameIdCodec<Entry extends { nameId: number }>(
  schema: v.GenericSchema<Entry>,
): RecordCodec<ByNameId<Entry>> {
  const listCodec = createListCodec(schema);
  return {
    decode(data) {
      const list = listCodec.decode(data);
      return (
        list && {
          status: list.status,
          value: Object.fromEntries(list.value.map((entry) => [entry.nameId, entry])),
        }
      );
    },
    encode: (entries) => Object.values(entries),
  };
}

const CODECS: { [Name in RecordName]: RecordCodec<Records[Name]> } = {
  progress: createByNameIdCodec(schemas.nameProgressSchema),
  activity: createListCodec(schemas.activityDaySchema),
  streak: createValueCodec(schemas.streakSchema),
  quizResults: createListCodec(schemas.quizResultSchema),
  pairsBests: createListCodec(schemas.pairsBestSchema),
  lastResults: createValueCodec(schemas.lastResultsSchema),
  reviewSchedule: createByNameIdCodec(schemas.reviewEntrySchema),
  reminder: createValueCodec(schemas.reminderSchema),
  settings: createValueCodec(schemas.settingsSchema),
};

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.minValue(1)), data: v.optional(v.unknown()) }),
);

export function getStorageKey(name: RecordName): string {
  return `ihsa.${name}`;
}

export function getBackupKey(name: RecordName): string {
  return `${getStorageKey(name)}.backup`;
}

export function serializeRecord<Name extends RecordName>(name: Name, value: Records[Name]): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: CODECS[name].encode(value) });
}

export function parseRecord<Name extends RecordName>(
  name: Name,
  text: string,
): ParsedRecord<Records[Name]> {
  const envelope = v.safeParse(envelopeSchema, text);
  if (envelope.success && envelope.output.version > FORMAT_VERSION) {
    return { status: 'newerVersion', value: INITIAL_RECORDS[name] };
  }
  const record = envelope.success ? CODECS[name].decode(envelope.output.data) : undefined;
  return record ?? { status: 'corrupt', value: INITIAL_RECORDS[name] };
}
