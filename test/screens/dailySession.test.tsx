import { screen } from '@testing-library/react-native';

import { getName, NAME_IDS } from '@/content/names';
import {
  buildIdRange,
  buildMasteredProgress,
  buildReviewEntry,
  indexByNameId,
} from '@test/builders';
import { pressControl, pressOnSummary } from '@test/support/actions';
import { answerFlashcards, getFlashcardName } from '@test/support/drills';
import { renderApp } from '@test/support/renderApp';

const INTRODUCTIONS = Array(3).fill('Continuer');
const CORRECT_ANSWERS = Array(3).fill('Je sais');

async function renderLearn(records = {}) {
  const app = await renderApp({ records });
  await pressControl('Apprendre');
  return app;
}

function buildScheduledRecords(nameIds, dueDate) {
  const entries = nameIds.map((nameId) =>
    buildReviewEntry({ nameId, dueDate, lastReviewDate: '2027-01-02' }),
  );
  return { progress: buildMasteredProgress(nameIds), reviewSchedule: indexByNameId(entries) };
}

async function completeSession(...labels) {
  await pressControl('Commencer');
  await answerFlashcards(...labels);
  await pressOnSummary('Terminer');
}

describe('the banner', () => {
  test('on the first day it offers three names', async () => {
    await renderLearn();

    expect(screen.getByText('Vos 3 premiers noms')).toBeOnTheScreen();
  });

  test('a backlog is limited to 20 reviews, without a new name', async () => {
    await renderLearn(buildScheduledRecords(buildIdRange(1, 30), '2027-01-10'));

    expect(screen.getByText('20 à réviser')).toBeOnTheScreen();
  });

  test('after the session it shows the next review and offers three more names', async () => {
    await renderLearn();

    await completeSession(...INTRODUCTIONS, ...CORRECT_ANSWERS);
    expect(screen.getByText('C’est fait pour aujourd’hui')).toBeOnTheScreen();
    expect(screen.getByText('Prochaine révision : demain')).toBeOnTheScreen();

    await pressControl('Apprendre 3 noms de plus');
    expect(screen.getByText(getName(4).meaningFr)).toBeOnTheScreen();
  });

  test('with nothing due, a short practice keeps the streak', async () => {
    await renderLearn(buildScheduledRecords(NAME_IDS, '2027-02-01'));
    expect(screen.getByText('Rien à réviser aujourd’hui')).toBeOnTheScreen();

    await pressControl('Consolider 5 noms');
    await answerFlashcards(...Array(5).fill('Je sais'));

    expect(screen.getByText('1 jour de suite')).toBeOnTheScreen();
  });

  test('the next day it offers the reviews and three new names', async () => {
    const app = await renderLearn();
    await completeSession(...INTRODUCTIONS, ...CORRECT_ANSWERS);

    await app.resumeAt('2027-01-12T08:00');

    expect(screen.getByText('3 à réviser, 3 à découvrir')).toBeOnTheScreen();
  });
});

describe('the session', () => {
  test('a first-time name is presented with its sound and meaning before it is asked', async () => {
    const app = await renderLearn();

    await pressControl('Commencer');

    expect(screen.getByText(getName(1).meaningFr)).toBeOnTheScreen();
    expect(app.audioPlayer.getAudibleNameIds()).toEqual([1]);
    expect(screen.queryByLabelText('Je sais')).toBeNull();
  });

  test('reviews come before new names', async () => {
    await renderLearn(buildScheduledRecords([40], '2027-01-11'));

    await pressControl('Commencer');

    expect(getFlashcardName().id).toBe(40);
  });

  test('a missed name returns at most twice', async () => {
    await renderLearn();
    await pressControl('Commencer');
    await answerFlashcards(...INTRODUCTIONS, 'À revoir', 'Je sais', 'Je sais');

    for (let index = 0; index < 2; index++) {
      expect(getFlashcardName().id).toBe(1);
      await answerFlashcards('À revoir');
    }

    expect(screen.getByLabelText('1 à revoir')).toBeOnTheScreen();
  });
});
