import type { Page } from '@playwright/test';

import type { SampleName } from '../../dev/sampleRecords';
import {
  answerQuestion,
  dragHorizontally,
  openApp,
  openTab,
  playQuiz,
  selectOption,
} from './actions';
import {
  answerCards,
  failAudio,
  failReads,
  failRendering,
  failStorage,
  flipFlashcard,
  flipPairs,
  pressControl,
  reloadWithRecord,
  scrollTo,
  typeQuery,
  selectRadio,
  setRange,
  showMode,
  showName,
  showPairs,
  showTab,
  turnReminderOn,
  waitForEnd,
  type Step,
} from './sceneSteps';

/** A screen or state: the records to start from, and the steps that lead to it. */
export type Scene = readonly [sampleName: SampleName, ...steps: Step[]];

const START = pressControl('Commencer');
const FLASHCARDS = showMode('Flashcards');
const QUIZ = showMode('Quiz');
const LEARN = showTab('Apprendre');
const PROGRESS = showTab('Progrès');
const SETTINGS = showTab('Réglages');
const PLAYER = pressControl('Écoute continue');
const REVERSE_QUIZ = selectRadio('Du sens au nom');
const INTRODUCTIONS = [
  pressControl('Continuer'),
  pressControl('Continuer'),
  pressControl('Continuer'),
];

/** Every screen and state, for the screenshots and for the accessibility audit. */
export const SCENES: Record<string, Scene> = {
  'names-fresh': ['fresh'],
  names: ['threeWeeks'],
  'names-themes': ['threeWeeks', selectRadio('Thèmes')],
  'names-search': ['threeWeeks', typeQuery('8')],
  'names-no-result': ['threeWeeks', typeQuery('zzz')],
  detail: ['threeWeeks', showName(5)],
  'detail-verse': ['threeWeeks', showName(47), scrollTo('Verset')],
  'detail-longest': ['fresh', showName(85)],
  'theme-list': ['threeWeeks', showMode('Thèmes')],
  'theme-detail': ['threeWeeks', showMode('Thèmes'), pressControl(/^Justice, /)],
  'learn-first-day': ['fresh', LEARN],
  learn: ['threeWeeks', LEARN],
  'learn-done': [
    'fresh',
    LEARN,
    START,
    ...INTRODUCTIONS,
    answerCards(true, true, true),
    pressControl('Terminer'),
  ],
  'learn-nothing-due': ['allMastered', LEARN],
  'daily-introduction': ['fresh', LEARN, START],
  'flashcard-setup': ['threeWeeks', FLASHCARDS],
  'flashcard-setup-theme': ['threeWeeks', FLASHCARDS, selectRadio('Un thème')],
  'flashcard-setup-invalid-range': ['threeWeeks', FLASHCARDS, setRange(40, 12)],
  'flashcard-setup-empty': ['allMastered', FLASHCARDS, selectRadio('Pas encore maîtrisés')],
  'flashcard-front': ['threeWeeks', FLASHCARDS, START, answerCards(true, false, true)],
  'flashcard-back': ['threeWeeks', FLASHCARDS, START, flipFlashcard],
  'flashcard-front-longest': ['fresh', FLASHCARDS, setRange(85, 85), START],
  'flashcard-back-longest': ['fresh', FLASHCARDS, setRange(85, 85), START, flipFlashcard],
  'flashcard-drag-right': ['fresh', FLASHCARDS, START, (page) => dragHorizontally(page, 90)],
  'flashcard-drag-left': ['fresh', FLASHCARDS, START, (page) => dragHorizontally(page, -90)],
  'flashcard-leave': ['fresh', FLASHCARDS, START, pressControl('Fermer')],
  'flashcard-summary': [
    'threeWeeks',
    FLASHCARDS,
    setRange(43, 47),
    START,
    answerCards(true, false, true, true, true),
    waitForEnd,
  ],
  'quiz-setup': ['threeWeeks', QUIZ],
  'quiz-question': ['fresh', QUIZ, START],
  'quiz-correct': ['fresh', QUIZ, setRange(82, 85), START, (page) => answerQuestion(page, true)],
  'quiz-wrong': ['fresh', QUIZ, START, (page) => answerQuestion(page, false)],
  'quiz-reverse': ['fresh', QUIZ, setRange(84, 87), REVERSE_QUIZ, START],
  'quiz-reverse-wrong': [
    'fresh',
    QUIZ,
    setRange(84, 87),
    REVERSE_QUIZ,
    START,
    (page) => answerQuestion(page, false),
  ],
  'quiz-results': [
    'threeWeeks',
    QUIZ,
    setRange(43, 47),
    START,
    (page) => playQuiz(page, [true, true, false, true, true]),
    waitForEnd,
  ],
  'quiz-perfect': [
    'fresh',
    QUIZ,
    setRange(1, 2),
    START,
    (page) => playQuiz(page, [true, true]),
    waitForEnd,
  ],
  'pairs-setup': ['threeWeeks', showMode('Paires')],
  'pairs-4': ['fresh', showPairs(4), flipPairs(5)],
  'pairs-6': ['fresh', showPairs(6), flipPairs(9)],
  'pairs-8': ['fresh', showPairs(8), flipPairs(13)],
  'pairs-results': ['fresh', showPairs(4), flipPairs(8), waitForEnd],
  'progress-empty': ['fresh', PROGRESS],
  progress: ['threeWeeks', PROGRESS],
  'progress-records': ['threeWeeks', PROGRESS, scrollTo('Derniers quiz')],
  'progress-empty-cards': ['fresh', pressControl(/^Écouter/), PROGRESS, scrollTo('Derniers quiz')],
  'progress-complete': ['allMastered', PROGRESS],
  'progress-calendar': ['threeWeeks', PROGRESS, pressControl(/calendrier$/)],
  'progress-names': ['threeWeeks', PROGRESS, pressControl(/^En cours, /)],
  'progress-names-empty': ['fresh', PROGRESS, pressControl(/^Maîtrisés, /)],
  'progress-past-quiz': ['threeWeeks', PROGRESS, pressControl(/^Quiz, /)],
  player: ['fresh', PLAYER, pressControl('Aller à un nom'), typeQuery('30'), selectRadio(/^30\. /)],
  'player-longest': [
    'fresh',
    PLAYER,
    pressControl('Aller à un nom'),
    typeQuery('85'),
    selectRadio(/^85\. /),
    (page) => page.getByRole('switch').click(),
    pressControl('Lecture'),
  ],
  'player-list': ['threeWeeks', PLAYER, pressControl('Aller à un nom')],
  'player-mini': ['threeWeeks', PLAYER, pressControl('Lecture'), pressControl('Réduire')],
  settings: ['fresh', SETTINGS],
  'settings-reminder': ['threeWeeks', SETTINGS, turnReminderOn],
  'settings-reminder-denied': [
    'fresh',
    (page) => page.goto('/?permission=denied'),
    SETTINGS,
    turnReminderOn,
  ],
  'settings-time': ['fresh', SETTINGS, pressControl(/^Heure, /)],
  'settings-name': ['threeWeeks', SETTINGS, pressControl(/^Nom, /)],
  'settings-reset': ['threeWeeks', SETTINGS, pressControl('Réinitialiser la progression')],
  'settings-reset-done': [
    'threeWeeks',
    SETTINGS,
    pressControl('Réinitialiser la progression'),
    pressControl('Réinitialiser'),
  ],
  about: ['fresh', SETTINGS, pressControl(/^À propos/)],
  'about-credits': ['fresh', SETTINGS, pressControl(/^À propos/), scrollTo('Versets')],
  'audio-unavailable': ['fresh', failAudio, pressControl(/^Écouter/)],
  'save-failed': ['fresh', failStorage, pressControl(/^Écouter/)],
  'storage-corrupt': ['threeWeeks', reloadWithRecord('ihsa.streak', '{"version":1,"da')],
  'storage-unreadable': ['fresh', failReads],
  'error-screen': ['threeWeeks', failRendering, PROGRESS],
  'storage-newer': ['threeWeeks', reloadWithRecord('ihsa.streak', '{"version":2}')],
};

/** Longer than every transition of the app. */
const SETTLE_MS = 450;

export async function showScene(
  page: Page,
  [sampleName, ...steps]: Scene,
  languageName?: string,
): Promise<void> {
  await openApp(page, sampleName);
  if (languageName) {
    await openTab(page, 'Réglages');
    await selectOption(page, languageName);
    await openTab(page, 'Noms');
  }
  for (const runStep of steps) {
    await runStep(page);
  }
  await page.waitForTimeout(SETTLE_MS);
}
