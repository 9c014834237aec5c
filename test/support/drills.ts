import { fireEvent, screen, within } from '@testing-library/react-native';

import { getTranslation, NAMES } from '@/content/names';

import {
  advanceTime,
  ANIMATION_MS,
  getLabel,
  pressControl,
  pressInOrder,
  typeText,
} from './actions';

function getTexts(element, options) {
  return within(element)
    .getAllByText(/./, options)
    .map((text) => text.children.join(''));
}

/** The name whose phonetic form or translation is among the texts of `element`. */
function findNameIn(element, { language = 'fr', ...options } = {}) {
  const texts = getTexts(element, options);
  return (
    NAMES.find((name) => texts.includes(name.phonetic)) ??
    NAMES.find((name) => texts.includes(getTranslation(name, language)))
  );
}

export async function selectRange(firstId, lastId) {
  await pressControl('Une plage de numéros');
  await typeText('Du numéro', String(firstId));
  await typeText('Au numéro', String(lastId));
}

async function startDrill(modeLabel, range, optionLabels) {
  await pressInOrder('Apprendre', modeLabel, ...optionLabels);
  if (range) await selectRange(...range);
  await pressControl('Commencer');
}

/** `range` is `[firstId, lastId]`; without it, the source is all the names. */
export async function startFlashcards(range, ...optionLabels) {
  await startDrill(/^Flashcards, /, range, optionLabels);
}

export function getFlashcardName() {
  return findNameIn(screen.getByTestId('flashcard-face'));
}

export async function flipFlashcard() {
  await fireEvent.press(screen.getByTestId('flashcard-face'));
}

/** Presses one button per card, and waits for the card to leave. */
export async function answerFlashcards(...labels) {
  for (const label of labels) {
    await pressControl(label);
    await advanceTime(ANIMATION_MS);
  }
}

/** `range` is `[firstId, lastId]`; without it, the source is all the names. */
export async function startQuiz(range, ...optionLabels) {
  await startDrill(/^Quiz, /, range, optionLabels);
}

export function getQuizQuestion() {
  const name = findNameIn(screen.getByTestId('quiz-prompt'));
  const options = screen.getAllByTestId('quiz-option');
  const correctOption = options.find((option) => findNameIn(option) === name);
  const wrongOption = options.find((option) => option !== correctOption);
  return { name, options, correctOption, wrongOption, wrongName: findNameIn(wrongOption) };
}

/** Answers one question per boolean of `answers`, and returns the names that were asked. */
export async function answerQuiz(...answers) {
  const names = [];
  for (const isCorrect of answers) {
    const { name, correctOption, wrongOption } = getQuizQuestion();
    names.push(name);
    await fireEvent.press(isCorrect ? correctOption : wrongOption);
    await pressControl('Suivant');
  }
  return names;
}

export async function startPairs(level = 4) {
  await pressInOrder('Apprendre', /^Paires, /, new RegExp(`^${level} paires, `));
}

export function getPairsCards() {
  return screen.getAllByTestId('pairs-card');
}

export function countFaceDownCards() {
  return getPairsCards().filter((card) => getLabel(card).endsWith('face cachée')).length;
}

/** Solves the grid by reading the hidden faces: one `{ name, cards }` per pair. */
export function getPairs(language = 'fr') {
  const cards = getPairsCards();
  const names = cards.map((card) => findNameIn(card, { language, includeHiddenElements: true }));
  return [...new Set(names)].map((name) => ({
    name,
    cards: cards.filter((_card, index) => names[index] === name),
  }));
}

export async function flipCards(...cards) {
  for (const card of cards) await fireEvent.press(card);
}

/** Matches every pair without an error in `seconds`, and waits for the end screen. */
export async function solvePairs(seconds) {
  const [firstCard, ...otherCards] = getPairs().flatMap((pair) => pair.cards);
  await flipCards(firstCard);
  await advanceTime(seconds * 1000);
  await flipCards(...otherCards);
  await advanceTime(1000);
}
