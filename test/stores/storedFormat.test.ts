import { getStorageKey, RECORD_NAMES, serializeRecord } from '@/stores/recordFormat';
import { createFakeStorage } from '@test/fakes/fakeStorage';
import FORMAT_V1 from '@test/fixtures/format-v1.json';

import { openStorage, readRecords } from './persistenceHarness';

const CURRENT_FORMAT = FORMAT_V1;

test('format version 1 opens whole', async () => {
  const app = await openStorage(createFakeStorage(FORMAT_V1));

  expect(app.loadProblem).toBeNull();
  expect(app.getRecords()).toEqual({
    progress: {
      1: {
        nameId: 1,
        state: 'mastered',
        correctStreak: 4,
        lastSeenAt: '2027-03-09T19:41:02.118Z',
        manualMark: false,
      },
      2: {
        nameId: 2,
        state: 'learning',
        correctStreak: 0,
        lastSeenAt: '2027-03-09T19:41:20.540Z',
        manualMark: false,
      },
      4: {
        nameId: 4,
        state: 'learning',
        correctStreak: 1,
        lastSeenAt: '2027-03-09T07:12:31.907Z',
        manualMark: false,
      },
      30: {
        nameId: 30,
        state: 'learning',
        correctStreak: 0,
        lastSeenAt: '2027-03-08T20:05:44.003Z',
        manualMark: false,
      },
      99: {
        nameId: 99,
        state: 'mastered',
        correctStreak: 0,
        lastSeenAt: '2027-03-05T12:30:09.265Z',
        manualMark: true,
      },
    },
    activity: [
      { date: '2027-03-03', actions: 1 },
      { date: '2027-03-04', actions: 2 },
      { date: '2027-03-05', actions: 1 },
      { date: '2027-03-08', actions: 3 },
      { date: '2027-03-09', actions: 2 },
    ],
    streak: { current: 2, best: 3, lastActiveDate: '2027-03-09' },
    quizResults: [
      {
        id: '2027-03-04T18:22:10.731Z',
        date: '2027-03-04T18:22:10.731Z',
        direction: 'arToMeaning',
        total: 2,
        missedIds: [],
        correct: 2,
      },
      {
        id: '2027-03-09T19:41:20.541Z',
        date: '2027-03-09T19:41:20.541Z',
        direction: 'meaningToAr',
        total: 3,
        missedIds: [2],
        correct: 2,
      },
    ],
    pairsBests: [
      { level: 4, bestMoves: 6, bestSeconds: 31 },
      { level: 8, bestMoves: 17, bestSeconds: 124 },
    ],
    lastResults: {
      flashcards: { date: '2027-03-09T07:12:32.210Z', total: 3, known: 2 },
      pairs: { level: 8, moves: 19, seconds: 140 },
      themeId: 'mercy',
    },
    reviewSchedule: {
      1: {
        nameId: 1,
        dueDate: '2027-03-27',
        memory: {
          stability: 18.41302655,
          difficulty: 2.09745544,
          lastReviewDate: '2027-03-09',
          lastReviewKind: 'early',
        },
      },
      2: {
        nameId: 2,
        dueDate: '2027-03-10',
        memory: {
          stability: 0.91847206,
          difficulty: 7.39223814,
          lastReviewDate: '2027-03-09',
          lastReviewKind: 'due',
        },
      },
      4: {
        nameId: 4,
        dueDate: '2027-03-10',
        memory: {
          stability: 2.3065,
          difficulty: 2.11810397,
          lastReviewDate: '2027-03-09',
          lastReviewKind: 'firstTime',
        },
      },
      30: { nameId: 30, dueDate: '2027-03-08', memory: null },
    },
    reminder: {
      enabled: true,
      hour: 7,
      minute: 30,
      mode: 'fixed',
      nameId: 10,
      scheduledNotificationId: 'daily-reminder',
    },
    settings: { language: 'en', gapSeconds: 3, lastIndex: 41 },
  });
});

test('every record is written exactly as in the fixture of the current format', async () => {
  const records = await readRecords(createFakeStorage(CURRENT_FORMAT));
  const entries = RECORD_NAMES.map((name) => [
    getStorageKey(name),
    serializeRecord(name, records[name]),
  ]);
  expect(Object.fromEntries(entries)).toEqual(CURRENT_FORMAT);
});
