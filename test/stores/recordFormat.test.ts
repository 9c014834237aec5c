import { INITIAL_RECORDS } from '@/domain/records';
import { parseRecord } from '@/stores/recordFormat';
import {
  buildPairsBest,
  buildProgress,
  buildQuizResult,
  buildReviewEntry,
  buildStreak,
} from '@test/builders';

const VALID_ENTRIES = {
  progress: buildProgress(),
  activity: { date: '2028-02-29', actions: 1 },
  quizResults: buildQuizResult(),
  pairsBests: buildPairsBest(),
  reviewSchedule: buildReviewEntry(),
};
const VALID_VALUES = {
  streak: buildStreak(),
  lastResults: INITIAL_RECORDS.lastResults,
  settings: INITIAL_RECORDS.settings,
  reminder: {
    enabled: true,
    hour: 8,
    minute: 0,
    mode: 'fixed',
    nameId: 10,
    scheduledNotificationId: null,
  },
};

const parseData = (name, data) => parseRecord(name, JSON.stringify({ version: 1, data }));
const getMemoryField = (overrides) => ({ memory: buildReviewEntry(overrides).memory });

test.each([
  'null',
  '[]',
  '{"data":[]}',
  '{"version":1}',
  '{"version":0,"data":[]}',
  '{"version":"1","data":[]}',
  '{"version":1,"data":"text"}',
  '{"version":1,"data":{}}',
  '{"version":1,"data":[null]}',
])('the text %s is corrupt for every record', (text) => {
  for (const [name, value] of Object.entries(INITIAL_RECORDS)) {
    expect(parseRecord(name, text)).toEqual({ status: 'corrupt', value });
  }
});

test.each([
  ['progress', { nameId: 0 }],
  ['progress', { nameId: 100 }],
  ['progress', { state: 'known' }],
  ['progress', { correctStreak: -1 }],
  ['progress', { correctStreak: 1.5 }],
  ['progress', { lastSeenAt: 'yesterday' }],
  ['activity', { date: '01/03/2027' }],
  ['activity', { date: '2027-02-31' }],
  ['activity', { actions: '1' }],
  ['quizResults', { total: 0, correct: 0 }],
  ['quizResults', { correct: 11 }],
  ['quizResults', { missedIds: [100] }],
  ['quizResults', { date: '2027-03-01T09:00:00+01' }],
  ['pairsBests', { level: 5 }],
  ['reviewSchedule', { dueDate: null }],
  ['reviewSchedule', getMemoryField({ stability: 0 })],
  ['reviewSchedule', getMemoryField({ difficulty: 0.5 })],
  ['reviewSchedule', getMemoryField({ lastReviewDate: '2027-04-31' })],
])('in %s, an entry with %j is dropped and the others are kept', (name, invalidFields) => {
  const entry = VALID_ENTRIES[name];
  const { status, value } = parseData(name, [entry, { ...entry, ...invalidFields }]);
  expect(status).toBe('corrupt');
  expect(Object.values(value)).toEqual([entry]);
});

test.each([
  ['streak', { current: -1 }],
  ['streak', { lastActiveDate: '2027-13-01' }],
  ['lastResults', { themeId: 'unknown' }],
  ['settings', { language: 'de' }],
  ['settings', { gapSeconds: 2 }],
  ['settings', { lastIndex: 99 }],
  ['reminder', { hour: 24 }],
  ['reminder', { minute: 60 }],
  ['reminder', { mode: 'fixed', nameId: null }],
  ['reminder', { mode: 'nextToLearn', nameId: 10 }],
])('a valid %s record becomes corrupt with %j', (name, invalidFields) => {
  expect(parseData(name, VALID_VALUES[name]).status).toBe('valid');
  expect(parseData(name, { ...VALID_VALUES[name], ...invalidFields }).status).toBe('corrupt');
});

test('a deleted reminder is valid', () => {
  expect(parseData('reminder', null)).toEqual({ status: 'valid', value: null });
});
