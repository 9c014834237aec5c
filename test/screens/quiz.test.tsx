import { fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { LIGHT_COLORS } from '@/constants/colors';
import { buildProgress, buildStreak } from '@test/builders';
import {
  getLabel,
  getLastAnnouncement,
  getRowIds,
  pressControl,
  pressOnSummary,
  pressRow,
} from '@test/support/actions';
import { answerQuiz, getFlashcardName, getQuizQuestion, startQuiz } from '@test/support/drills';
import { renderApp } from '@test/support/renderApp';

async function renderQuiz(range, ...optionLabels) {
  const app = await renderApp();
  await startQuiz(range, ...optionLabels);
  return app;
}

/** Plays a quiz of one question on name 5, and ends on the Progress tab. */
async function completeQuiz(isCorrect) {
  await startQuiz([5, 5]);
  await answerQuiz(isCorrect);
  await pressOnSummary('Terminer');
  await pressControl('Progrès');
}

describe('records', () => {
  test('acceptance check 4: three correct answers master a name, until a wrong one', async () => {
    await renderApp();
    await completeQuiz(true);
    await completeQuiz(true);
    expect(screen.getByLabelText('Maîtrisés, 0')).toBeOnTheScreen();

    await completeQuiz(true);
    expect(screen.getByLabelText('Maîtrisés, 1')).toBeOnTheScreen();

    await completeQuiz(false);
    expect(screen.getByLabelText('Maîtrisés, 0')).toBeOnTheScreen();
    await pressControl('En cours, 1');
    expect(getRowIds()).toEqual([5]);
  });

  test('acceptance check 6: 10 distinct questions of 4 options, saved in Progress', async () => {
    const app = await renderQuiz();
    const names = [];

    for (let index = 0; index < 10; index++) {
      expect(new Set(getQuizQuestion().options.map(getLabel)).size).toBe(4);
      names.push(...(await answerQuiz(index < 8)));
    }
    expect(new Set(names).size).toBe(10);
    expect(screen.getByLabelText('Score : 8 sur 10, 80 %')).toBeOnTheScreen();

    await app.restart();
    await pressControl('Progrès');
    expect(screen.getByLabelText('Quiz, aujourd’hui, 8 sur 10')).toBeOnTheScreen();
  });

  test('acceptance check 7: only the first quiz of a day extends the streak', async () => {
    const streak = buildStreak({ current: 2, lastActiveDate: '2027-01-10' });
    await renderApp({ records: { streak } });

    await completeQuiz(true);
    expect(screen.getByText('3 jours de suite')).toBeOnTheScreen();

    await completeQuiz(true);
    expect(screen.getByText('3 jours de suite')).toBeOnTheScreen();
    expect(screen.getByLabelText('lundi 11 janvier, 2 activités')).toBeOnTheScreen();
  });

  test('an abandoned quiz keeps its answers, without an activity or a result', async () => {
    const app = await renderQuiz();
    const [name] = await answerQuiz(true);

    await app.pressAndroidBack();
    await pressControl('Quitter');

    expect(screen.getByLabelText('Quiz, À découvrir')).toBeOnTheScreen();
    expect(app.getStoredRecord('progress')[name.id].correctStreak).toBe(1);
    expect(app.getStoredRecord('activity')).toEqual([]);
  });
});

describe('a question', () => {
  test('it cannot be skipped', async () => {
    await renderQuiz(undefined, '20');

    await pressControl('Suivant');

    expect(screen.getByText('1/20')).toBeOnTheScreen();
  });

  test('the first tap locks the answer, with one light haptic', async () => {
    const app = await renderQuiz();
    const { name, options, correctOption, wrongOption } = getQuizQuestion();

    await fireEvent.press(wrongOption);
    await fireEvent.press(correctOption);

    options.forEach((option) => expect(option).toBeDisabled());
    expect(app.getStoredRecord('progress')[name.id].correctStreak).toBe(0);
    expect(jest.mocked(impactAsync).mock.calls).toEqual([['light']]);
  });

  test('a wrong choice turns red and the correct option green, in words too', async () => {
    await renderQuiz();
    const { correctOption, wrongOption } = getQuizQuestion();

    await fireEvent.press(wrongOption);

    expect(correctOption).toHaveStyle({ borderColor: LIGHT_COLORS.success });
    expect(correctOption).toHaveAccessibleName(/, bonne réponse$/);
    expect(wrongOption).toHaveStyle({ borderColor: LIGHT_COLORS.error });
    expect(wrongOption).toHaveAccessibleName(/, mauvaise réponse$/);
    expect(getLastAnnouncement()).toMatch(/^Mauvaise réponse/);
  });

  test('a wrong choice is followed by the name that it belongs to', async () => {
    await renderQuiz();
    const { wrongOption, wrongName } = getQuizQuestion();

    await fireEvent.press(wrongOption);

    const note = `Votre réponse est le sens du nom ${wrongName.phonetic}.`;
    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test('from meaning to name, an option shows the Arabic and the phonetic form', async () => {
    await renderQuiz(undefined, 'Du sens au nom');
    const { name, correctOption } = getQuizQuestion();

    expect(within(correctOption).getByText(name.arabic)).toBeOnTheScreen();
    expect(within(correctOption).getByText(name.phonetic)).toBeOnTheScreen();
  });

  test('from meaning to name, the play button appears only after the answer', async () => {
    await renderQuiz(undefined, 'Du sens au nom');
    const { name, correctOption } = getQuizQuestion();
    expect(screen.queryByLabelText(/^Écouter /)).toBeNull();

    await fireEvent.press(correctOption);

    expect(screen.getByLabelText(`Écouter ${name.phonetic}`)).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('a missed name opens its detail, and back returns to the results', async () => {
    const app = await renderQuiz([1, 2]);
    const [, missedName] = await answerQuiz(true, false);
    expect(getRowIds()).toEqual([missedName.id]);

    await pressRow(missedName.id);
    expect(screen.getByText(missedName.meaningFr)).toBeOnTheScreen();

    await app.pressAndroidBack();
    expect(screen.getByLabelText('Score : 1 sur 2, 50 %')).toBeOnTheScreen();
  });

  test('the missed names can be drilled as flashcards', async () => {
    await renderQuiz([1, 2]);
    const [missedName] = await answerQuiz(false, true);

    await pressOnSummary('Revoir les erreurs');

    expect(screen.getByText('1/1')).toBeOnTheScreen();
    expect(getFlashcardName()).toBe(missedName);
  });

  test('they list the newly mastered names', async () => {
    const progress = { 5: buildProgress({ nameId: 5, state: 'learning', correctStreak: 2 }) };
    await renderApp({ records: { progress } });
    await startQuiz([5, 6]);

    await answerQuiz(true, true);

    expect(screen.getByText('Désormais maîtrisés')).toBeOnTheScreen();
    expect(getRowIds()).toEqual([5]);
  });

  test('they close without a confirmation, onto the updated Learn card', async () => {
    const app = await renderQuiz([1, 2]);
    await answerQuiz(true, false);

    await app.pressAndroidBack();

    expect(screen.getByLabelText('Quiz, 50 % · aujourd’hui')).toBeOnTheScreen();
  });
});
