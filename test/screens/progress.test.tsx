import { fireEvent, screen, within } from '@testing-library/react-native';

import { NAME_IDS } from '@/content/names';
import { getTheme } from '@/content/themes';
import {
  buildIdRange,
  buildMasteredProgress,
  buildProgress,
  buildQuizResult,
  buildStreak,
} from '@test/builders';
import {
  advanceTime,
  getLabel,
  getRowIds,
  pressControl,
  pressInOrder,
} from '@test/support/actions';
import { renderApp } from '@test/support/renderApp';

const ACTIVE_YESTERDAY = {
  streak: buildStreak({ current: 2, best: 5, lastActiveDate: '2027-01-10' }),
  activity: [
    { date: '2026-12-30', actions: 4 },
    { date: '2027-01-09', actions: 1 },
    { date: '2027-01-10', actions: 2 },
  ],
};
const MIXED_PROGRESS = {
  ...buildMasteredProgress([1, 2]),
  7: buildProgress({ nameId: 7, state: 'learning' }),
};

async function renderProgress(records, now) {
  const app = await renderApp({ records, now });
  await pressControl('Progrès');
  return app;
}

function getStripLabels() {
  return within(screen.getByLabelText('Les 7 derniers jours')).getAllByRole('button').map(getLabel);
}

describe('states', () => {
  test('the empty state opens the Learn tab, every time', async () => {
    await renderApp();

    for (let index = 0; index < 2; index++) {
      await pressControl('Progrès');
      // The empty state's button comes before the tab of the same name.
      await fireEvent.press(screen.getAllByLabelText('Apprendre')[0]);
      expect(screen.getByText('Séance du jour')).toBeOnTheScreen();
    }
  });

  test('the ring and the counts follow the mastery of the names', async () => {
    await renderProgress({ progress: MIXED_PROGRESS });

    expect(screen.getByLabelText('2 noms maîtrisés sur 99, 2 %')).toBeOnTheScreen();
    expect(screen.getByLabelText('En cours, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Nouveaux, 96')).toBeOnTheScreen();
    expect(screen.queryByText('Commencez votre premier apprentissage')).toBeNull();
  });

  test('99 mastered names show the completed state', async () => {
    await renderProgress({ progress: buildMasteredProgress(NAME_IDS) });

    expect(screen.getByText('Les 99 noms sont maîtrisés')).toBeOnTheScreen();
  });

  test('only the last five quiz scores are shown', async () => {
    const quizResults = buildIdRange(1, 7).map((correct) => buildQuizResult({ correct }));

    await renderProgress({ quizResults });

    const scores = screen.getAllByLabelText(/^Quiz, /).map((bar) => getLabel(bar).slice(-8));
    expect(scores).toEqual(['3 sur 10', '4 sur 10', '5 sur 10', '6 sur 10', '7 sur 10']);
  });
});

describe('links', () => {
  test.each([
    ['Maîtrisés, 2', [1, 2]],
    [/^Vos 99 noms\. /, [7]],
    [/^Quiz, .*8 sur 10$/, [4, 9]],
  ])('%s opens the names %j', async (label, expectedIds) => {
    const quizResults = [buildQuizResult({ missedIds: [4, 9] })];
    await renderProgress({ progress: MIXED_PROGRESS, quizResults });

    await pressControl(label);

    expect(getRowIds()).toEqual(expectedIds);
  });

  test.each([
    [/^Justice, /, getTheme('justice').descriptionFr],
    ['Faire un quiz', 'Nombre de questions'],
    ['6 paires, Pas encore de record', 'Paires · 6'],
    ['Maîtrisés, 0', 'Pas encore de nom maîtrisé'],
  ])('%s opens its screen', async (label, expectedText) => {
    await renderProgress(ACTIVE_YESTERDAY);

    await pressControl(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('streak', () => {
  test('acceptance check 8: after three days the streak is 0 and the best remains', async () => {
    await renderProgress(ACTIVE_YESTERDAY, '2027-01-13T10:00');

    expect(screen.getByText('0 jour de suite')).toBeOnTheScreen();
    expect(screen.getByText('Meilleure série : 5 jours')).toBeOnTheScreen();
  });

  test('the strip shows seven days up to today, with their activity', async () => {
    await renderProgress(ACTIVE_YESTERDAY);

    expect(getStripLabels()).toHaveLength(7);
    expect(getStripLabels().slice(-3)).toEqual([
      'samedi 9 janvier, 1 activité',
      'dimanche 10 janvier, 2 activités',
      'lundi 11 janvier, aucune activité',
    ]);
  });

  test.each([
    ['at midnight', () => advanceTime(60_000)],
    ['on return to the foreground', (app) => app.resumeAt('2027-01-12T09:00')],
  ])('the streak and the strip follow the date %s', async (_title, changeDate) => {
    const app = await renderProgress(ACTIVE_YESTERDAY, '2027-01-11T23:59');
    expect(screen.getByText('2 jours de suite')).toBeOnTheScreen();

    await changeDate(app);

    expect(screen.getByText('0 jour de suite')).toBeOnTheScreen();
    expect(getStripLabels().at(-1)).toBe('mardi 12 janvier, aucune activité');
  });
});

describe('calendar', () => {
  test('it opens on the current month, with its totals', async () => {
    await renderProgress(ACTIVE_YESTERDAY);

    await pressControl(/ouvrir le calendrier$/);

    expect(screen.getByText('Janvier 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 jours actifs')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 activités')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mois suivant')).toBeDisabled();
  });

  test('it goes back as far as the first activity', async () => {
    await renderProgress(ACTIVE_YESTERDAY);

    await pressInOrder(/^samedi 9 janvier/, 'Mois précédent');

    expect(screen.getByLabelText('mercredi 30 décembre, 4 activités')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mois précédent')).toBeDisabled();
  });
});
