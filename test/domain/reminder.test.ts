import { getName, NAME_IDS } from '@/content/names';
import {
  applyReminderChanges,
  DEFAULT_REMINDER,
  getRandomNameId,
  getReminderBody,
  getReminderNameId,
} from '@/domain/reminder';

const FIXED_REMINDER = { ...DEFAULT_REMINDER, mode: 'fixed', nameId: 10 };

function createProgress(nameIds, state = 'mastered') {
  return Object.fromEntries(nameIds.map((nameId) => [nameId, { nameId, state }]));
}

test('defaults to off, at 08:00, with the next name to learn', () => {
  expect(DEFAULT_REMINDER).toMatchObject({
    enabled: false,
    hour: 8,
    minute: 0,
    mode: 'nextToLearn',
  });
});

describe('getReminderNameId', () => {
  test('is name 1 when there is no progress', () => {
    expect(getReminderNameId(DEFAULT_REMINDER, {})).toBe(1);
  });

  test('is the lowest id that is not mastered', () => {
    expect(getReminderNameId(DEFAULT_REMINDER, createProgress([1, 2, 4]))).toBe(3);
  });

  test('does not skip a name that is being learnt', () => {
    expect(getReminderNameId(DEFAULT_REMINDER, createProgress([1], 'learning'))).toBe(1);
  });

  test('is null when every name is mastered', () => {
    expect(getReminderNameId(DEFAULT_REMINDER, createProgress(NAME_IDS))).toBeNull();
  });

  test('is the fixed name, even when it is mastered', () => {
    expect(getReminderNameId(FIXED_REMINDER, createProgress(NAME_IDS))).toBe(10);
  });
});

describe('getRandomNameId', () => {
  test.each([
    [0, 1],
    [0.5, 50],
    [1 - Number.EPSILON, 99],
  ])('maps %d to name %d', (randomNumber, nameId) => {
    expect(getRandomNameId(() => randomNumber)).toBe(nameId);
  });
});

describe('getReminderBody', () => {
  test.each([
    ['fr', 'translationFr'],
    ['en', 'translationEn'],
    ['ar', 'translationAr'],
  ])('has the phonetic form and the "%s" translation', (language, field) => {
    expect(getReminderBody(1, language)).toBe(`Ar-Rahmân · ${getName(1)[field]}`);
  });
});

describe('applyReminderChanges', () => {
  test('keeps the name when the time changes', () => {
    expect(applyReminderChanges(FIXED_REMINDER, { hour: 21 })).toEqual({
      ...FIXED_REMINDER,
      hour: 21,
    });
  });

  test('selects the fixed mode when a name is chosen', () => {
    expect(applyReminderChanges(DEFAULT_REMINDER, { nameId: 10 })).toEqual(FIXED_REMINDER);
  });

  test('clears the name when the next name to learn is chosen', () => {
    expect(applyReminderChanges(FIXED_REMINDER, { nameId: null })).toEqual(DEFAULT_REMINDER);
  });
});
