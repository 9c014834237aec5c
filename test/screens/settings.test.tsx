import { screen, within } from '@testing-library/react-native';

import { getMeaning, getName, getTranslation } from '@/content/names';
import { INITIAL_RECORDS } from '@/domain/records';
import {
  buildMasteredProgress,
  buildPairsBest,
  buildQuizResult,
  buildReviewEntry,
  buildStreak,
} from '@test/builders';
import {
  getLabel,
  getRow,
  isReminderOn,
  pressControl,
  pressInOrder,
  pressRow,
  setReminderOn,
} from '@test/support/actions';
import {
  flipCards,
  flipFlashcard,
  getPairs,
  startFlashcards,
  startPairs,
  startQuiz,
} from '@test/support/drills';
import { renderApp } from '@test/support/renderApp';
import audioCredit from '../../assets/audio/credit.json';
import { version } from '../../package.json';

const LEARNER_RECORDS = {
  progress: buildMasteredProgress([1, 2]),
  streak: buildStreak({ lastActiveDate: '2027-01-11' }),
  activity: [{ date: '2027-01-11', actions: 1 }],
  quizResults: [buildQuizResult()],
  pairsBests: [buildPairsBest()],
  lastResults: { flashcards: null, pairs: { level: 4, moves: 6, seconds: 30 }, themeId: 'mercy' },
  reviewSchedule: { 1: buildReviewEntry({ dueDate: '2027-01-11' }) },
};

describe.each([
  { language: 'en', label: 'English' },
  { language: 'ar', label: 'العربية' },
])('with $label translations', ({ language, label }) => {
  const name = getName(5);
  const translation = getTranslation(name, language);
  let app;

  beforeEach(async () => {
    app = await renderApp({ records: { settings: { ...INITIAL_RECORDS.settings, lastIndex: 4 } } });
    await pressInOrder('Réglages', label);
  });

  test('the list and the detail follow at once', async () => {
    await pressControl('Noms');
    expect(within(getRow(5)).getByText(translation)).toHaveProp('accessibilityLanguage', language);

    await pressRow(5);
    expect(screen.getByText(getMeaning(name, language))).toBeOnTheScreen();
  });

  test('a flashcard follows', async () => {
    await startFlashcards([5, 5]);
    await flipFlashcard();

    expect(screen.getByText(translation)).toBeOnTheScreen();
    expect(screen.getByText(getMeaning(name, language))).toBeOnTheScreen();
  });

  test('the quiz follows', async () => {
    await startQuiz([5, 5]);

    expect(screen.getAllByTestId('quiz-option').map(getLabel)).toContain(translation);
  });

  test('Pairs follows', async () => {
    await startPairs();
    const [pair] = getPairs(language);

    await flipCards(...pair.cards);

    expect(screen.getByText(getTranslation(pair.name, language))).toBeOnTheScreen();
  });

  test('the Player follows, after a restart too', async () => {
    await app.restart();
    await pressControl('Écoute continue');

    expect(screen.getByText(translation)).toBeOnTheScreen();
  });

  test('the body of the reminder follows', async () => {
    await pressControl('Français');
    await setReminderOn(true);

    await pressControl(label);

    expect(app.reminderScheduler.fireAt(8, 0).body).toContain(getTranslation(getName(1), language));
  });
});

describe('reset', () => {
  async function renderConfirmation() {
    const app = await renderApp({ records: LEARNER_RECORDS });
    await pressInOrder('Apprendre', 'Progrès', 'Réglages', 'English');
    await setReminderOn(true);
    await pressControl('Réinitialiser la progression');
    return app;
  }

  test('it says what is deleted and kept, and can be cancelled', async () => {
    await renderConfirmation();
    expect(screen.getByText(/seront effacés.*rappel sont conservés/)).toBeOnTheScreen();

    await pressInOrder('Annuler', 'Progrès');

    expect(screen.getByLabelText('Maîtrisés, 2')).toBeOnTheScreen();
  });

  test.each([
    ['at once', () => undefined],
    ['after a restart', (app) => app.restart()],
  ])('every tab shows the starting state %s', async (_title, continueUsing) => {
    const app = await renderConfirmation();
    await pressControl('Réinitialiser');
    expect(screen.getByText('Progression réinitialisée')).toBeOnTheScreen();

    await continueUsing(app);

    await pressControl('Noms');
    expect(getRow(1)).toHaveAccessibleName(/, nouveau$/);
    await pressControl('Apprendre');
    expect(screen.getByText('Vos 3 premiers noms')).toBeOnTheScreen();
    expect(screen.getAllByText('À découvrir')).toHaveLength(4);
    await pressControl('Progrès');
    expect(screen.getByText('Commencez votre premier apprentissage')).toBeOnTheScreen();
    expect(screen.getByText('0 jour de suite')).toBeOnTheScreen();
  });

  test('it keeps the settings and the reminder, which returns to name 1', async () => {
    const app = await renderConfirmation();

    await pressControl('Réinitialiser');
    expect(app.reminderScheduler.getSchedules()).toMatchObject([{ nameId: 1 }]);

    await app.restart();
    await pressControl('Réglages');
    expect(screen.getByLabelText('English')).toBeChecked();
    expect(isReminderOn()).toBe(true);
  });

  test('a failed deletion is reported instead of a success', async () => {
    const app = await renderConfirmation();
    app.storage.failWrites();

    await pressControl('Réinitialiser');

    expect(screen.getByText(/^Enregistrement impossible/)).toBeOnTheScreen();
  });
});

test('About states the privacy policy, the sources, the credits and the version', async () => {
  await renderApp();

  await pressInOrder('Réglages', /^À propos/);

  const expectedTexts = [
    /ne collecte aucune donnée et n’affiche aucune publicité/,
    /at-Tirmidhî/,
    /intelligence artificielle.*relecture d’un savant/,
    /Tanzil/,
    /SIL Open Font/,
    audioCredit.text,
    `Version ${version}`,
  ];
  for (const text of expectedTexts) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
