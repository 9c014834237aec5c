import { expect, type Locator, type Page } from '@playwright/test';

import { getName, getTranslation, NAMES } from '@/content/names';
import { LANGUAGES, type Name } from '@/content/types';

import type { SampleName } from '../../dev/sampleRecords';

export async function openApp(page: Page, sampleName?: SampleName): Promise<void> {
  await page.goto(sampleName ? `/?sample=${sampleName}` : '/');
  await expect(page.getByRole('tab', { name: 'Noms', includeHidden: true })).toBeAttached();
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Screens behind the current one stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).first().click();
}

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function searchNames(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
}

export async function openName(page: Page, nameId: number): Promise<void> {
  await searchNames(page, String(nameId));
  await pressButton(page, new RegExp(`^${nameId}\\. `));
  await expect(page.getByRole('heading', { name: getName(nameId).phonetic })).toBeVisible();
}

export async function openMode(page: Page, title: string): Promise<void> {
  await openTab(page, 'Apprendre');
  await pressButton(page, new RegExp(`^${title}, `));
}

export async function selectRange(page: Page, firstId: number, lastId: number): Promise<void> {
  await selectOption(page, 'Une plage de numéros');
  await page.getByRole('textbox', { name: 'Du numéro' }).fill(String(firstId));
  await page.getByRole('textbox', { name: 'Au numéro' }).fill(String(lastId));
}

/** Drags from the middle of the screen, and leaves the pointer down. */
export async function dragHorizontally(page: Page, distance: number): Promise<void> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.mouse.move(width / 2, height * 0.45);
  await page.mouse.down();
  await page.mouse.move(width / 2 + distance, height * 0.45, { steps: 8 });
}

export async function swipeScreen(page: Page, direction: 'left' | 'right'): Promise<void> {
  await dragHorizontally(page, direction === 'right' ? 150 : -150);
  await page.mouse.up();
}

export async function answerFlashcards(page: Page, answers: readonly boolean[]): Promise<void> {
  for (const isKnown of answers) {
    await pressButton(page, isKnown ? 'Je sais' : 'À revoir');
  }
}

/** The name with this phonetic form or translation. */
function findName(text: string): Name {
  const matchingName = NAMES.find(
    (name) =>
      name.phonetic === text ||
      LANGUAGES.some((language) => getTranslation(name, language) === text),
  );
  if (!matchingName) {
    throw new Error(`No name has the phonetic form or translation "${text}".`);
  }
  return matchingName;
}

export async function answerQuestion(page: Page, isCorrect: boolean): Promise<void> {
  const prompt = await page.getByTestId('quiz-prompt').getByRole('heading').innerText();
  for (const option of await page.getByTestId('quiz-option').all()) {
    const optionName = findName((await option.getAttribute('aria-label')) ?? '');
    if ((optionName === findName(prompt)) === isCorrect) {
      return option.click();
    }
  }
  throw new Error(`No option of "${prompt}" has isCorrect = ${isCorrect}.`);
}

export async function playQuiz(page: Page, answers: readonly boolean[]): Promise<void> {
  for (const isCorrect of answers) {
    await answerQuestion(page, isCorrect);
    await pressButton(page, 'Suivant');
  }
}

/** The two cards of each pair, found from the hidden faces in the document. */
export async function findPairs(page: Page): Promise<Locator[][]> {
  const cardsByName = new Map<Name, Locator[]>();
  await expect(page.getByTestId('pairs-grid')).toBeVisible();
  for (const card of await page.getByTestId('pairs-card').all()) {
    const name = findName((await card.locator('[dir]').last().textContent()) ?? '');
    cardsByName.set(name, [...(cardsByName.get(name) ?? []), card]);
  }
  return [...cardsByName.values()];
}

export async function flipCards(cards: readonly Locator[]): Promise<void> {
  for (const card of cards) {
    await card.click();
  }
}

/** Brings each row of the Names list into view, in order. */
export async function scrollThroughNames(
  page: Page,
  visitRow: (row: Locator, name: Name) => Promise<void>,
): Promise<void> {
  for (const name of NAMES) {
    const row = page.locator(`[aria-label^="${name.id}. ${name.phonetic}, "]`);
    await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await visitRow(row, name);
  }
}

/** With a constant as the random number, a grid holds the names around `randomNumber * 99`. */
export async function startPairs(page: Page, level: number, randomNumber: number): Promise<void> {
  await openMode(page, 'Paires');
  await page.evaluate((constant) => void (Math.random = () => constant), randomNumber);
  await pressButton(page, new RegExp(`^${level} paires`));
  await expect(page.getByTestId('pairs-card').last().locator('[dir]').last()).toBeAttached();
}
