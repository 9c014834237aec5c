import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { getName, NAME_IDS } from '@/content/names';
import { INITIAL_RECORDS } from '@/domain/records';
import { advanceTime, openName, pressControl, pressInOrder } from '@test/support/actions';
import { renderApp } from '@test/support/renderApp';

async function renderPlayer(nameId = 1) {
  const settings = { ...INITIAL_RECORDS.settings, lastIndex: nameId - 1 };
  const app = await renderApp({ records: { settings } });
  await pressControl('Écoute continue');
  return app;
}

async function finishName(app) {
  await act(async () => app.audioPlayer.finishName());
}

function getPlayLabel(nameId) {
  return `Écouter ${getName(nameId).phonetic}`;
}

describe('the Player', () => {
  test('acceptance check 11: locked, it plays the 99 names in order, then stops', async () => {
    const app = await renderPlayer();
    const heardIds = [];
    await pressControl('Lecture');

    await app.enterBackground();
    for (let index = 0; index < 99; index++) {
      heardIds.push(...app.audioPlayer.getAudibleNameIds());
      await finishName(app);
    }
    await app.enterForeground();

    expect(heardIds).toEqual(NAME_IDS);
    expect(app.audioPlayer.getAudibleNameIds()).toEqual([]);
    expect(screen.getByText('99/99')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lecture')).toBeOnTheScreen();
  });

  test('after the last name, play starts again from 1', async () => {
    const app = await renderPlayer(99);
    await pressControl('Lecture');
    await finishName(app);

    await pressControl('Lecture');

    expect(screen.getByText('1/99')).toBeOnTheScreen();
  });

  test('with repeat on, name 1 follows name 99', async () => {
    const app = await renderPlayer(99);
    await pressInOrder('Lire en boucle', 'Lecture');

    await finishName(app);

    expect(screen.getByLabelText('Lire en boucle')).toBeChecked();
    expect(app.audioPlayer.getAudibleNameIds()).toEqual([1]);
  });

  test('previous and next move by one name, and a restart resumes there', async () => {
    const app = await renderPlayer();
    expect(screen.getByLabelText('Nom précédent')).toBeDisabled();
    await pressInOrder('Nom suivant', 'Nom suivant', 'Nom précédent');

    await app.restart();
    await pressControl('Écoute continue');

    const { arabic, phonetic, translationFr } = getName(2);
    for (const text of [arabic, phonetic, translationFr, '2/99']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('the list jumps to a name', async () => {
    const app = await renderPlayer();
    await pressInOrder('Lecture', 'Aller à un nom');

    await openName(42);

    expect(screen.getByText('42/99')).toBeOnTheScreen();
    expect(app.audioPlayer.getAudibleNameIds()).toEqual([42]);
  });

  test('changing the gap keeps the position, and changes it in Settings too', async () => {
    const app = await renderPlayer(12);

    await pressInOrder('Lecture', '3 s', 'Réduire', 'Réglages');

    expect(app.audioPlayer.getGapSeconds()).toBe(3);
    expect(app.audioPlayer.getAudibleNameIds()).toEqual([12]);
    expect(screen.getByLabelText('3 s')).toBeChecked();
  });

  test('losing audio focus shows the paused state', async () => {
    const app = await renderPlayer();
    await pressControl('Lecture');

    await act(async () => app.audioPlayer.takeAudioFocus());

    expect(screen.getByLabelText('Lecture')).toBeOnTheScreen();
  });

  test.each(['Pause', 'Réduire'])('the screen stays on from play until "%s"', async (label) => {
    await renderPlayer();
    expect(activateKeepAwakeAsync).not.toHaveBeenCalled();

    await pressControl('Lecture');
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    await pressControl(label);
    expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
  });
});

describe('the mini player', () => {
  test('it follows the playback and reopens the Player', async () => {
    const app = await renderPlayer();
    await pressInOrder('Lecture', 'Réduire');

    await finishName(app);
    await pressControl(`Ouvrir le lecteur, ${getName(2).phonetic}`);

    expect(screen.getByText('2/99')).toBeOnTheScreen();
  });

  test('it stays when paused and disappears when stopped', async () => {
    const app = await renderPlayer();

    await pressInOrder('Lecture', 'Réduire', 'Pause');
    expect(app.audioPlayer.getAudibleNameIds()).toEqual([]);

    await pressInOrder('Lecture', 'Arrêter l’écoute');
    expect(app.audioPlayer.getAudibleNameIds()).toEqual([]);
    expect(screen.queryByLabelText(/^Ouvrir le lecteur/)).toBeNull();
  });
});

describe('a single clip', () => {
  test('its button shows the playing state until it ends', async () => {
    const app = await renderApp();

    await pressControl(getPlayLabel(3));
    expect(screen.getByLabelText(`Arrêter ${getName(3).phonetic}`)).toBeOnTheScreen();

    await act(async () => app.audioPlayer.finishClip());
    expect(screen.getByLabelText(getPlayLabel(3))).toBeOnTheScreen();
  });

  test('it pauses continuous playback and replaces the previous clip', async () => {
    const app = await renderPlayer();
    await pressInOrder('Lecture', 'Réduire');

    await pressInOrder(getPlayLabel(3), getPlayLabel(4));

    expect(app.audioPlayer.getAudibleNameIds()).toEqual([4]);
    expect(screen.getByLabelText('Lecture')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a failed clip shows a toast that disappears by itself', async () => {
    const app = await renderApp();
    app.audioPlayer.failNames([3]);

    await pressControl(getPlayLabel(3));
    expect(screen.getByText('Audio indisponible')).toBeOnTheScreen();

    await advanceTime(5000);
    expect(screen.queryByText('Audio indisponible')).toBeNull();
  });

  test('the Player skips a failed name', async () => {
    const app = await renderPlayer();
    app.audioPlayer.failNames([1]);

    await pressControl('Lecture');

    expect(screen.getByText('Audio indisponible')).toBeOnTheScreen();
    expect(app.audioPlayer.getAudibleNameIds()).toEqual([2]);
  });

  test('the Player stops when every name fails, even with repeat on', async () => {
    const app = await renderPlayer();
    app.audioPlayer.failNames(NAME_IDS);

    await pressInOrder('Lire en boucle', 'Lecture');

    expect(screen.getByText('Audio indisponible')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lecture')).toBeOnTheScreen();
  });
});
