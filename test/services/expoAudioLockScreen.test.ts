import { getName } from '@/content/names';
import { updateSettings } from '@/stores/recordStore';
import { mockDevice } from '@test/mocks/expoAudio';

import { getAudibleSources, playItems, startPlayback } from './expoAudioHarness';

function pressButton(button) {
  mockDevice.pressLockScreenButton(button);
  mockDevice.flushEvents();
}

describe('lock screen text', () => {
  test('shows the phonetic form, the translation and the app title', () => {
    startPlayback({ lastIndex: 4 });
    expect(mockDevice.getLockScreenMetadata()).toEqual({
      title: getName(5).phonetic,
      artist: getName(5).translationFr,
      albumTitle: 'Les 99 Noms',
    });
  });

  test('changes when the next name starts, and not during the gap', () => {
    startPlayback();
    playItems(1);
    expect(mockDevice.getLockScreenMetadata().title).toBe(getName(1).phonetic);
    playItems(1);
    expect(mockDevice.getLockScreenMetadata().title).toBe(getName(2).phonetic);
  });

  test('follows a language change at once', () => {
    updateSettings(startPlayback().recordStore, { language: 'en' });
    expect(mockDevice.getLockScreenMetadata().artist).toBe(getName(1).translationEn);
  });
});

describe.each([0, 3])('lock screen buttons with a gap of %i s', (gapSeconds) => {
  describe.each([
    ['next', 6],
    ['previous', 4],
  ])('%s', (button, expectedNameId) => {
    test('plays the adjacent name at once', () => {
      const { getNameId } = startPlayback({ gapSeconds, lastIndex: 4 });
      mockDevice.advanceTime(1);
      pressButton(button);
      expect(getAudibleSources()).toEqual([`name ${expectedNameId}`]);
      expect(getNameId()).toBe(expectedNameId);
    });

    test('shows the adjacent name and stays paused', () => {
      startPlayback({ gapSeconds, lastIndex: 4 });
      mockDevice.advanceTime(1.9);
      pressButton('pause');
      pressButton(button);
      expect(getAudibleSources()).toEqual([]);
      expect(mockDevice.getLockScreenMetadata().title).toBe(getName(expectedNameId).phonetic);
    });
  });

  test.each([
    ['next', 98, 'name 1'],
    ['previous', 0, 'name 99'],
  ])('wraps around on %s with repeat on', (button, lastIndex, expectedSource) => {
    startPlayback({ gapSeconds, lastIndex }).actions.toggleRepeat();
    pressButton(button);
    expect(getAudibleSources()).toEqual([expectedSource]);
  });
});

describe('lock screen buttons', () => {
  test.each([
    ['next', 'name 6'],
    ['previous', 'name 5'],
  ])('%s during the gap after name 5 plays %s', (button, expectedSource) => {
    startPlayback({ lastIndex: 4 });
    playItems(1);
    pressButton(button);
    expect(getAudibleSources()).toEqual([expectedSource]);
  });

  test('pause and play change the status', () => {
    const { store } = startPlayback();
    pressButton('pause');
    expect(store.getState().status).toBe('paused');
    pressButton('play');
    expect(store.getState().status).toBe('playing');
  });
});
