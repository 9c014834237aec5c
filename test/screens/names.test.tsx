import { screen, within } from '@testing-library/react-native';

import { getName, NAME_IDS } from '@/content/names';
import { getTheme, THEMES } from '@/content/themes';
import { buildMasteredProgress } from '@test/builders';
import {
  getLabel,
  getRow,
  getRowIds,
  getRows,
  mountAllRows,
  pressControl,
  pressInOrder,
  typeSearchQuery,
  trackRenders,
} from '@test/support/actions';
import { getFlashcardName, getQuizQuestion } from '@test/support/drills';
import { renderApp } from '@test/support/renderApp';

const MERCY = getTheme('mercy');

describe('the Names tab', () => {
  test('acceptance check 1: a fresh install lists 99 names and has no progress', async () => {
    await renderApp();
    await mountAllRows();
    expect(getRowIds()).toEqual(NAME_IDS);

    await pressControl('Progrès');
    expect(screen.getByText('0/99')).toBeOnTheScreen();
    expect(screen.getByText('0 jour de suite')).toBeOnTheScreen();
    expect(screen.getByText('Commencez votre premier apprentissage')).toBeOnTheScreen();
  });

  test('a row shows the number, the name, its translation and its mastery', async () => {
    await renderApp({ records: { progress: buildMasteredProgress([2]) } });
    const { arabic, phonetic, translationFr } = getName(2);

    for (const text of ['2', arabic, phonetic, translationFr]) {
      expect(within(getRow(2)).getByText(text)).toBeOnTheScreen();
    }
    expect(getRow(2)).toHaveAccessibleName(/, maîtrisé$/);
    expect(getRow(3)).toHaveAccessibleName(/, nouveau$/);
  });

  test('playing a name starts learning it, and re-renders only its row', async () => {
    await renderApp();
    const getRenderedLabels = trackRenders(getRows());

    await pressControl(`Écouter ${getName(3).phonetic}`);

    expect(getRenderedLabels()).toEqual([expect.stringMatching(/^3\. .*, en cours$/)]);
  });
});

describe('search', () => {
  test('acceptance check 2: "rahman" finds its name only, and "zzz" finds none', async () => {
    await renderApp();

    await typeSearchQuery('rahman');
    expect(getRowIds()).toEqual([1]);

    await typeSearchQuery('zzz');
    expect(getRowIds()).toEqual([]);
    expect(screen.getByText('Aucun nom trouvé')).toBeOnTheScreen();
  });

  test.each(['Effacer la recherche', 'Vider le champ'])('"%s" restores the list', async (label) => {
    await renderApp();
    await typeSearchQuery('zzz');

    await pressControl(label);

    expect(screen.getByLabelText('Rechercher un nom')).toHaveDisplayValue('');
    expect(getRowIds().slice(0, 3)).toEqual([1, 2, 3]);
  });

  test('the Thèmes view keeps only the sections with a match, and counts the matches', async () => {
    await renderApp();
    await pressControl('Thèmes');

    await typeSearchQuery('rahman');

    expect(screen.getAllByLabelText(/, \d+ noms?$/).map(getLabel)).toEqual(
      getName(1).themeIds.map((themeId) => `${getTheme(themeId).titleFr}, 1 nom`),
    );
    expect(new Set(getRowIds())).toEqual(new Set([1]));
  });

  test('a keystroke re-renders no row that stays', async () => {
    await renderApp();
    await typeSearchQuery('ra');
    const rows = [getRow(1), getRow(2)];
    const getRenderedLabels = trackRenders(rows);

    await typeSearchQuery('rah');

    expect(getRows()).toEqual(expect.arrayContaining(rows));
    expect(getRenderedLabels()).toEqual([]);
  });
});

describe('themes', () => {
  test('acceptance check 12: a theme lists only its own names', async () => {
    await renderApp();

    await pressInOrder('Thèmes', `Miséricorde, ${MERCY.nameIds.length} noms`);
    await mountAllRows();

    expect(screen.getByText(MERCY.descriptionFr)).toBeOnTheScreen();
    expect(getRowIds()).toEqual(MERCY.nameIds);
  });

  test('the Learn card lists every theme, then shows the last one opened', async () => {
    await renderApp({ records: { progress: buildMasteredProgress([1]) } });

    await pressInOrder('Apprendre', 'Thèmes, À découvrir');
    expect(screen.getAllByLabelText(/ maîtrisés? sur /)).toHaveLength(THEMES.length);

    await pressInOrder(/^Miséricorde, 1 nom maîtrisé/, 'Retour', 'Retour');
    expect(screen.getByText(`Miséricorde · 1/${MERCY.nameIds.length}`)).toBeOnTheScreen();
  });

  test('a theme starts flashcards on its names', async () => {
    await renderApp();

    await pressInOrder('Thèmes', /^Miséricorde, /, 'Flashcards');

    expect(screen.getByText(`1/${MERCY.nameIds.length}`)).toBeOnTheScreen();
    expect(MERCY.nameIds).toContain(getFlashcardName().id);
  });

  test('a theme starts a quiz on its names', async () => {
    await renderApp();

    await pressInOrder('Thèmes', /^Miséricorde, /, 'Quiz');

    expect(MERCY.nameIds).toContain(getQuizQuestion().name.id);
  });
});
