import { screen } from '@testing-library/react-native';

import { getName, NAME_IDS } from '@/content/names';
import { getTheme } from '@/content/themes';
import { buildMasteredProgress, buildProgress, indexByNameId } from '@test/builders';
import {
  advanceTime,
  ANIMATION_MS,
  dragGesture,
  getOpenDialog,
  getRowIds,
  pressControl,
  pressInOrder,
  pressOnSummary,
  swipeGesture,
} from '@test/support/actions';
import {
  answerFlashcards,
  flipFlashcard,
  getFlashcardName,
  selectRange,
  startFlashcards,
} from '@test/support/drills';
import { renderApp } from '@test/support/renderApp';

const UNDO = 'Annuler la dernière réponse';

async function renderSetup(records = {}) {
  await renderApp({ records });
  await pressInOrder('Apprendre', /^Flashcards, /);
}

async function renderSession(range, records = {}) {
  const app = await renderApp({ records });
  await startFlashcards(range);
  return app;
}

describe('setup', () => {
  test.each([
    [['20'], 99, 20],
    [['Pas encore maîtrisés', 'Toutes'], 96, 96],
    [['Un thème', 'Justice', 'Toutes'], ...Array(2).fill(getTheme('justice').nameIds.length)],
  ])('%j announces %i names and deals %i cards', async (labels, nameCount, cardCount) => {
    await renderSetup({ progress: buildMasteredProgress([1, 2, 3]) });

    await pressInOrder(...labels);
    const summary = `${nameCount} noms dans la sélection · ${cardCount} cartes`;
    expect(screen.getByText(summary)).toBeOnTheScreen();

    await pressControl('Commencer');
    expect(screen.getByText(`1/${cardCount}`)).toBeOnTheScreen();
  });

  test.each([
    ['20', '10', 'Le premier numéro ne peut pas dépasser le second.'],
    ['1', '100', 'Saisissez deux numéros entre 1 et 99.'],
    ['', '10', 'Saisissez deux numéros entre 1 et 99.'],
  ])('the range from "%s" to "%s" is refused', async (first, last, message) => {
    await renderSetup();

    await selectRange(first, last);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Commencer')).toBeDisabled();
  });

  test('an empty source is explained and cannot start', async () => {
    await renderSetup({ progress: buildMasteredProgress(NAME_IDS) });

    await pressControl('Pas encore maîtrisés');

    expect(screen.getByText(/^Vous maîtrisez les 99 noms/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Commencer')).toBeDisabled();
  });
});

describe('session', () => {
  test('acceptance check 5: 7 swipes right and 3 left leave 3 cards to review', async () => {
    await renderSession();
    const missedIds = [];

    for (let index = 0; index < 10; index++) {
      if (index >= 7) missedIds.push(getFlashcardName().id);
      await swipeGesture('flashcard', index < 7 ? 'right' : 'left');
    }
    expect(screen.getByLabelText('7 connus')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 à revoir')).toBeOnTheScreen();

    await pressOnSummary('Revoir les erreurs');
    expect(screen.getByText('1/3')).toBeOnTheScreen();
    expect(missedIds).toContain(getFlashcardName().id);
  });

  test('a tap flips the card from the name to its translation and meaning', async () => {
    await renderSession([5, 5]);
    const { arabic, translationFr, meaningFr } = getName(5);
    expect(screen.getByText(arabic)).toBeOnTheScreen();
    expect(screen.queryByText(translationFr)).toBeNull();

    await flipFlashcard();

    expect(screen.getByText(translationFr)).toBeOnTheScreen();
    expect(screen.getByText(meaningFr)).toBeOnTheScreen();
  });

  test('the card after a flipped one starts on its front', async () => {
    await renderSession();
    await flipFlashcard();

    await answerFlashcards('Je sais');

    expect(screen.queryByText(getFlashcardName().translationFr)).toBeNull();
  });

  test('a short drag is not an answer', async () => {
    const app = await renderSession();

    await dragGesture('flashcard', 0.1);
    await advanceTime(ANIMATION_MS);

    expect(screen.getByText('1/10')).toBeOnTheScreen();
    expect(app.getStoredRecord('progress')).toEqual({});
  });

  test.each([
    ['a double tap', () => pressControl('Je sais'), () => pressControl('Je sais')],
    [
      'a swipeGesture, then a tap',
      () => dragGesture('flashcard', 0.5),
      () => pressControl('À revoir'),
    ],
    ['a tap, then a swipe', () => pressControl('Je sais'), () => dragGesture('flashcard', -0.5)],
  ])('%s records one answer', async (_title, performFirstInput, performSecondInput) => {
    const app = await renderSession();

    await performFirstInput();
    await advanceTime(150);
    await performSecondInput();
    await advanceTime(1000);

    expect(screen.getByText('2/10')).toBeOnTheScreen();
    expect(Object.values(app.getStoredRecord('progress'))).toMatchObject([{ correctStreak: 1 }]);
  });

  test('undo shows the card again and restores its manual mark and schedule', async () => {
    const progress = indexByNameId(
      [1, 2].map((nameId) => buildProgress({ nameId, state: 'mastered', manualMark: true })),
    );
    const app = await renderSession([1, 2], { progress });
    const name = getFlashcardName();
    await answerFlashcards('À revoir');

    await pressControl(UNDO);

    expect(getFlashcardName()).toBe(name);
    expect(screen.getByLabelText(UNDO)).toBeDisabled();
    expect(app.getStoredRecord('progress')).toEqual(progress);
    expect(app.getStoredRecord('reviewSchedule')).toEqual({});
  });

  test('an undone answer is absent from the summary', async () => {
    await renderSession([1, 2]);
    await answerFlashcards('À revoir');

    await pressControl(UNDO);
    await answerFlashcards('Je sais', 'Je sais');

    expect(screen.getByLabelText('2 connus')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Revoir les erreurs')).toBeNull();
  });
});

describe('leaving', () => {
  test('Android back asks first, and a second press resumes the session', async () => {
    const app = await renderSession();

    await app.pressAndroidBack();
    expect(screen.getByText('Quitter la séance ?')).toBeOnTheScreen();

    await app.pressAndroidBack();
    expect(getOpenDialog()).toBeUndefined();
    expect(screen.getByText('1/10')).toBeOnTheScreen();
  });

  test('an abandoned session keeps its answers, without an activity or a result', async () => {
    const app = await renderSession();
    const { id } = getFlashcardName();
    await answerFlashcards('Je sais');

    await pressInOrder('Fermer', 'Quitter');

    expect(screen.getByLabelText('Flashcards, À découvrir')).toBeOnTheScreen();
    expect(app.getStoredRecord('progress')[id].correctStreak).toBe(1);
    expect(app.getStoredRecord('activity')).toEqual([]);
  });
});

describe('summary', () => {
  test('it lists the names that the session mastered, and no earlier one', async () => {
    const progress = {
      ...buildMasteredProgress([1]),
      2: buildProgress({ nameId: 2, state: 'learning', correctStreak: 2 }),
    };
    await renderSession([1, 3], { progress });

    await answerFlashcards('Je sais', 'Je sais', 'Je sais');

    expect(screen.getByText('Désormais maîtrisés')).toBeOnTheScreen();
    expect(getRowIds()).toEqual([2]);
  });

  test('a repeated tap on the last answer does not close it', async () => {
    await renderSession([1, 1]);
    await answerFlashcards('Je sais');

    await pressControl('Terminer');

    expect(screen.getByText('Séance terminée')).toBeOnTheScreen();
  });

  test('the result and the streak survive a restart', async () => {
    const app = await renderSession([1, 2]);
    await answerFlashcards('Je sais', 'À revoir');

    await app.restart();

    expect(screen.getByText('série de 1 jour')).toBeOnTheScreen();
    await pressControl('Apprendre');
    expect(screen.getByLabelText('Flashcards, 1 sur 2 · aujourd’hui')).toBeOnTheScreen();
  });
});
