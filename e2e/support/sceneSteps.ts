import { expect, type Page } from '@playwright/test';

import {
  answerFlashcards,
  findPairs,
  flipCards,
  getButton,
  getVisibleText,
  openApp,
  openMode,
  openName,
  openTab,
  pressButton,
  searchNames,
  selectOption,
  selectRange,
  startPairs,
} from './actions';

export type Step = (page: Page) => Promise<unknown>;

export const pressControl =
  (name: string | RegExp): Step =>
  (page) =>
    pressButton(page, name);
export const selectRadio =
  (name: string | RegExp): Step =>
  (page) =>
    selectOption(page, name);
export const showTab =
  (name: string): Step =>
  (page) =>
    openTab(page, name);
export const showMode =
  (title: string): Step =>
  (page) =>
    openMode(page, title);
export const showName =
  (nameId: number): Step =>
  (page) =>
    openName(page, nameId);
export const typeQuery =
  (query: string): Step =>
  (page) =>
    searchNames(page, query);
export const setRange =
  (first: number, last: number): Step =>
  (page) =>
    selectRange(page, first, last);
export const answerCards =
  (...answers: boolean[]): Step =>
  (page) =>
    answerFlashcards(page, answers);
export const waitForEnd: Step = (page) => expect(getButton(page, 'Terminer')).toBeEnabled();
export const flipFlashcard: Step = (page) => page.getByTestId('flashcard-face').click();
export const turnReminderOn: Step = (page) => page.getByRole('switch').click();

export function scrollTo(text: string | RegExp): Step {
  return (page) =>
    getVisibleText(page, text).evaluate((element) => element.parentElement?.scrollIntoView());
}

export function reloadWithRecord(key: string, text: string): Step {
  return async (page) => {
    await page.evaluate((entry) => localStorage.setItem(entry.key, entry.text), { key, text });
    await openApp(page);
  };
}

/** The grid holds the longest names, 84 and 85. */
export const showPairs =
  (level: number): Step =>
  (page) =>
    startPairs(page, level, 0.86);

export function flipPairs(cardCount: number): Step {
  return async (page) => flipCards((await findPairs(page)).flat().reverse().slice(0, cardCount));
}

export const failAudio: Step = (page) =>
  page.evaluate(() => {
    HTMLMediaElement.prototype.play = () => {
      throw new Error('The device refuses playback.');
    };
  });

export const failStorage: Step = (page) =>
  page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage is full.');
    };
  });

export const failReads: Step = async (page) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('The storage is unreadable.');
    };
  });
  await openApp(page);
};

/** Breaks a method that Progress calls while rendering. React's report of it is expected. */
export const failRendering: Step = (page) =>
  page.evaluate(() => {
    console.error = () => undefined;
    // eslint-disable-next-line no-extend-native
    Array.prototype.findLast = () => {
      throw new Error('The screen cannot render.');
    };
  });
