import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import * as search from '@/domain/search';
import { getStorageKey } from '@/stores/recordFormat';
import { buildMasteredProgress } from '@test/builders';
import { createFakeStorage } from '@test/fakes/fakeStorage';
import {
  advanceTime,
  getRow,
  getRows,
  pressControl,
  pressInOrder,
  pressRow,
  typeSearchQuery,
} from '@test/support/actions';
import { renderApp } from '@test/support/renderApp';

const PROGRESS_KEY = getStorageKey('progress');

describe('the splash screen', () => {
  test('it stays during a 2 s read, and the first screen has the stored progress', async () => {
    const app = await renderApp({ records: { progress: buildMasteredProgress([1]) } });
    app.storage.delayReads(2000);
    await app.restart(() => jest.mocked(hideSplashScreen).mockClear());

    await advanceTime(1999);
    expect(hideSplashScreen).not.toHaveBeenCalled();
    expect(getRows()).toEqual([]);

    await advanceTime(1);
    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
    expect(getRow(1)).toHaveAccessibleName(/, maîtrisé$/);
  });

  test('a font error does not keep it', async () => {
    await jest.mocked(useFonts).withImplementation(
      () => [false, new Error('The font asset is unreadable.')],
      async () => {
        await renderApp();
      },
    );

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
    expect(getRow(1)).toBeOnTheScreen();
  });
});

describe('storage problems', () => {
  test.each([
    ['Des données étaient abîmées', (storage) => storage.entries.set(PROGRESS_KEY, '{"vers')],
    ['Mettez Ihsâ à jour', (storage) => storage.entries.set(PROGRESS_KEY, '{"version":2}')],
    ['Des données sont illisibles', (storage) => storage.failReads(PROGRESS_KEY)],
  ])('"%s" is shown, then the app works', async (title, causeProblem) => {
    const storage = createFakeStorage();
    causeProblem(storage);

    await renderApp({ storage });
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressControl('J’ai compris');
    await pressRow(1);
    await pressControl('Marquer comme appris');
    expect(screen.getByText('Maîtrisé')).toBeOnTheScreen();
  });

  test('a failed save shows a toast, and the next change saves both', async () => {
    const app = await renderApp();
    await pressRow(1);
    app.storage.failWrites();

    await pressControl('Marquer comme appris');
    expect(screen.getByText(/^Enregistrement impossible/)).toBeOnTheScreen();

    app.storage.stopFailing();
    await pressInOrder('Nom suivant', 'Marquer comme appris');
    await app.restart();
    expect(screen.getByText('2 maîtrisés')).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  /** Makes the Names tab throw while it renders. */
  async function causeRenderError() {
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    const searchSpy = jest.spyOn(search, 'searchNames').mockImplementation(() => {
      throw new Error('searchNames was set to fail');
    });
    await typeSearchQuery('a');
    searchSpy.mockRestore();
  }

  test('a render error shows the retry screen, which reopens the app with its progress', async () => {
    await renderApp({ records: { progress: buildMasteredProgress([1]) } });

    await causeRenderError();
    expect(screen.getByText('Un problème est survenu')).toBeOnTheScreen();

    await pressControl('Réessayer');
    expect(getRow(1)).toHaveAccessibleName(/, maîtrisé$/);
  });

  test('reading still counts after an error in the background', async () => {
    const app = await renderApp();
    await app.enterBackground();
    await causeRenderError();
    await app.enterForeground();

    await pressControl('Réessayer');
    await pressRow(1);
    await advanceTime(5000);

    expect(screen.getByText('En cours · 0/3')).toBeOnTheScreen();
  });
});
