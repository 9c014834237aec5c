import { screen } from '@testing-library/react-native';

import { getName } from '@/content/names';
import { INITIAL_RECORDS } from '@/domain/records';
import { buildMasteredProgress, buildReviewEntry } from '@test/builders';
import {
  advanceTime,
  ANIMATION_MS,
  dragGesture,
  getLastAnnouncement,
  getRow,
  openName,
  pressControl,
  pressInOrder,
  pressRow,
  swipeGesture,
} from '@test/support/actions';
import { answerQuiz, startQuiz } from '@test/support/drills';
import { renderApp } from '@test/support/renderApp';

async function renderDetail(nameId, records = {}) {
  const app = await renderApp({ records });
  await openName(nameId);
  return app;
}

describe('content', () => {
  test('acceptance check 3: a detail shows the whole name and plays its recording', async () => {
    const app = await renderApp();
    const name = getName(1);

    await pressRow(1);
    const fields = [
      ...['arabic', 'phonetic', 'translationFr', 'translationEn', 'translationAr', 'meaningFr'],
      ...['invocationAr', 'invocationPhonetic', 'invocationFr', 'verseAr', 'verseFr'],
    ];
    for (const field of fields) {
      expect(screen.getAllByText(name[field])[0]).toBeOnTheScreen();
    }
    expect(screen.getByText(`Sourate ${name.suraName} · ${name.verseRef}`)).toBeOnTheScreen();

    await pressControl(`Écouter ${name.phonetic}`);
    expect(app.audioPlayer.getAudibleNameIds()).toEqual([1]);
  });

  test('with Arabic selected, the verse and the invocation have no translation', async () => {
    await renderDetail(3, { settings: { ...INITIAL_RECORDS.settings, language: 'ar' } });
    const name = getName(3);

    for (const field of ['meaningAr', 'invocationAr', 'verseAr']) {
      expect(screen.getByText(name[field])).toHaveProp('accessibilityLanguage', 'ar');
    }
    for (const field of ['invocationFr', 'invocationEn', 'verseFr', 'verseEn']) {
      expect(screen.queryByText(name[field])).toBeNull();
    }
  });

  test('a line cannot break between a word of the verse and its pause mark', async () => {
    await renderDetail(28);

    const verse = screen.getByText(getName(28).verseAr);

    expect(verse).not.toHaveTextContent(/ [\u06d6-\u06dc]/, { normalizer: (text) => text });
  });

  test('a screen reader is told the name that the next button shows', async () => {
    await renderDetail(1);

    await pressControl('Nom suivant');

    expect(getLastAnnouncement()).toBe('Ar-Rahîm');
  });

  test('a theme chip opens the theme, whose rows open their own detail', async () => {
    await renderDetail(1);

    await pressControl('Miséricorde');
    await pressRow(2);

    expect(screen.getByText('2 / 99')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  test.each([
    { nameId: 5, direction: 'left', expectedId: 6 },
    { nameId: 5, direction: 'right', expectedId: 4 },
    { nameId: 1, direction: 'right', expectedId: 1 },
    { nameId: 99, direction: 'left', expectedId: 99 },
  ])(
    'a $direction swipe on $nameId shows $expectedId',
    async ({ nameId, direction, expectedId }) => {
      await renderDetail(nameId);

      await swipeGesture('name-pager', direction);

      expect(screen.getByText(`${expectedId} / 99`)).toBeOnTheScreen();
      expect(screen.getByText(getName(expectedId).meaningFr)).toBeOnTheScreen();
    },
  );

  test('a short drag keeps the name', async () => {
    await renderDetail(5);

    await dragGesture('name-pager', -0.1);
    await advanceTime(ANIMATION_MS);

    expect(screen.getByText('5 / 99')).toBeOnTheScreen();
  });

  test('a swipe that interrupts the previous transition counts too', async () => {
    await renderDetail(5);

    await dragGesture('name-pager', -0.5);
    await advanceTime(150);
    await swipeGesture('name-pager', 'left');

    expect(screen.getByText('7 / 99')).toBeOnTheScreen();
  });

  test.each([
    { label: 'Nom précédent', nameId: 2, limitId: 1 },
    { label: 'Nom suivant', nameId: 98, limitId: 99 },
  ])('the button $label stops at $limitId', async ({ label, nameId, limitId }) => {
    await renderDetail(nameId);

    await pressControl(label);

    expect(screen.getByText(`${limitId} / 99`)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toBeDisabled();
  });
});

describe('mastery', () => {
  test('marking a name as learnt masters it, in the list too', async () => {
    await renderDetail(5);

    await pressControl('Marquer comme appris');
    expect(screen.getByText('Maîtrisé')).toBeOnTheScreen();

    await pressControl('Retour');
    expect(getRow(5)).toHaveAccessibleName(/, maîtrisé$/);
  });

  test('marking a name for review clears its steps and makes it due today', async () => {
    await renderDetail(5, {
      progress: buildMasteredProgress([5]),
      reviewSchedule: { 5: buildReviewEntry({ nameId: 5, dueDate: '2027-01-20' }) },
    });
    expect(screen.getByText('Révision : 20 janv.')).toBeOnTheScreen();

    await pressControl('Marquer comme à revoir');

    expect(screen.getByText('En cours · 0/3')).toBeOnTheScreen();
    expect(screen.getByText('Révision : aujourd’hui')).toBeOnTheScreen();
  });

  test('a name answered once shows one step and a review tomorrow', async () => {
    await renderApp();
    await startQuiz([5, 5]);
    await answerQuiz(true);

    await pressInOrder('Fermer', 'Noms');
    await pressRow(5);

    expect(screen.getByText('En cours · 1/3')).toBeOnTheScreen();
    expect(screen.getByText('Révision : demain')).toBeOnTheScreen();
  });
});

describe('reading time', () => {
  test('5 s on a name is one activity and starts learning it', async () => {
    const app = await renderDetail(5);

    await advanceTime(4999);
    expect(screen.getByText('Nouveau')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText('En cours · 0/3')).toBeOnTheScreen();

    await advanceTime(20_000);
    expect(app.getStoredRecord('activity')).toEqual([{ date: '2027-01-11', actions: 1 }]);
  });

  test('time in the background does not count', async () => {
    const app = await renderDetail(5);
    await advanceTime(3000);

    await app.enterBackground();
    await advanceTime(60_000);
    await app.enterForeground();
    await advanceTime(1999);
    expect(screen.getByText('Nouveau')).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.getByText('En cours · 0/3')).toBeOnTheScreen();
  });

  test('a swipe restarts the 5 s for the next name', async () => {
    const app = await renderDetail(5);
    await advanceTime(4000);

    await swipeGesture('name-pager', 'left');
    await advanceTime(4000);
    expect(app.getStoredRecord('progress')).toEqual({});

    await advanceTime(1000);
    expect(Object.keys(app.getStoredRecord('progress'))).toEqual(['6']);
  });

  test('time behind another screen does not count', async () => {
    const app = await renderDetail(1);

    await pressControl('Miséricorde');
    await advanceTime(10_000);

    expect(app.getStoredRecord('activity')).toEqual([]);
  });
});
