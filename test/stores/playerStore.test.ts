import { updateSettings } from '@/stores/recordStore';

import { createHarness, startPlayback } from './playerHarness';

describe('continuous playback', () => {
  test('plays the 99 names in order, then stops at 99', () => {
    const { audioPlayer, getPlayback } = startPlayback();
    for (let nameId = 1; nameId <= 99; nameId += 1) {
      expect(getPlayback()).toEqual(['playing', nameId, [nameId]]);
      audioPlayer.finishName();
    }
    expect(getPlayback()).toEqual(['stopped', 99, []]);
  });

  test('starts again from name 1 after the end', () => {
    const { actions, audioPlayer, getPlayback } = startPlayback({ lastIndex: 98 });
    audioPlayer.finishName();
    actions.play();
    expect(getPlayback()).toEqual(['playing', 1, [1]]);
  });

  test('plays name 99 after a jump to it, even after the end', () => {
    const { actions, audioPlayer, getPlayback } = startPlayback({ lastIndex: 98 });
    audioPlayer.finishName();
    actions.skipToIndex(98);
    actions.play();
    expect(getPlayback()).toEqual(['playing', 99, [99]]);
  });

  test('continues from 99 to 1 with repeat on', () => {
    const { actions, audioPlayer, getPlayback } = startPlayback({ lastIndex: 98 });
    actions.toggleRepeat();
    audioPlayer.finishName();
    expect(getPlayback()).toEqual(['playing', 1, [1]]);
  });

  test.each([
    ['pause', 'paused'],
    ['stop', 'stopped'],
  ])('resumes at the same name after %s', (action, expectedStatus) => {
    const { actions, getPlayback } = startPlayback({ lastIndex: 41 });
    actions[action]();
    expect(getPlayback()).toEqual([expectedStatus, 42, []]);
    actions.play();
    expect(getPlayback()).toEqual(['playing', 42, [42]]);
  });

  test('pauses when another app takes audio focus', () => {
    const { audioPlayer, getPlayback } = startPlayback();
    audioPlayer.takeAudioFocus();
    expect(getPlayback()).toEqual(['paused', 1, []]);
  });

  test('saves the name that the lock screen moves to', () => {
    const { audioPlayer, getPlayback } = startPlayback();
    audioPlayer.pressLockScreenButton('next');
    expect(getPlayback()).toEqual(['playing', 2, [2]]);
  });
});

describe('skips', () => {
  test.each([
    ['play', ['playing', 11, [11]]],
    ['pause', ['paused', 11, []]],
    ['stop', ['stopped', 11, []]],
  ])('keep the status after %s', (action, expectedPlayback) => {
    const { actions, getPlayback } = startPlayback({ lastIndex: 9 });
    actions[action]();
    actions.skipToNext();
    expect(getPlayback()).toEqual(expectedPlayback);
  });

  test.each([
    ['skipToPrevious', 1],
    ['skipToNext', 99],
  ])('%s does nothing at name %i with repeat off', (action, nameId) => {
    const { actions, getPlayback } = startPlayback({ lastIndex: nameId - 1 });
    actions[action]();
    expect(getPlayback()).toEqual(['playing', nameId, [nameId]]);
  });

  test.each([
    ['skipToPrevious', 1, 99],
    ['skipToNext', 99, 1],
  ])('%s wraps from name %i to %i with repeat on', (action, nameId, expectedNameId) => {
    const { actions, getPlayback } = startPlayback({ lastIndex: nameId - 1 });
    actions.toggleRepeat();
    actions[action]();
    expect(getPlayback()).toEqual(['playing', expectedNameId, [expectedNameId]]);
  });
});

describe('settings', () => {
  test.each([
    ['play', ['playing', 10, [10]], 3],
    ['pause', ['paused', 10, []], 3],
    ['stop', ['stopped', 10, []], null],
  ])('a gap change after %s keeps the name and status', (action, expectedPlayback, expectedGap) => {
    const { actions, audioPlayer, recordStore, getPlayback } = startPlayback({ lastIndex: 9 });
    actions[action]();
    updateSettings(recordStore, { gapSeconds: 3 });
    expect([getPlayback(), audioPlayer.getGapSeconds()]).toEqual([expectedPlayback, expectedGap]);
  });

  test('a gap change keeps repeat on', () => {
    const { actions, audioPlayer, recordStore, getPlayback } = startPlayback({ lastIndex: 98 });
    actions.toggleRepeat();
    updateSettings(recordStore, { gapSeconds: 0 });
    audioPlayer.finishName();
    expect(getPlayback()).toEqual(['playing', 1, [1]]);
  });

  test('a language change reaches the lock screen', () => {
    const { audioPlayer, recordStore } = startPlayback();
    updateSettings(recordStore, { language: 'ar' });
    expect(audioPlayer.getLockScreen()).toEqual({ nameId: 1, language: 'ar' });
  });

  test('playing the saved name writes no record', () => {
    const { actions, recordStore } = createHarness();
    const records = recordStore.getState();
    actions.skipToIndex(0);
    actions.play();
    expect(recordStore.getState()).toBe(records);
  });
});

describe('failures', () => {
  const ALL_NAME_IDS = Array.from({ length: 99 }, (_, index) => index + 1);

  test('skips consecutive failed names with one error', () => {
    const { audioPlayer, getPlayback, onPlaybackError } = startPlayback();
    audioPlayer.failNames([2, 3]);
    audioPlayer.finishName();
    expect(getPlayback()).toEqual(['playing', 4, [4]]);
    expect(onPlaybackError).toHaveBeenCalledTimes(1);
  });

  test('reports another error after a name has played', () => {
    const { audioPlayer, onPlaybackError } = startPlayback();
    audioPlayer.failNames([2, 4]);
    audioPlayer.finishName();
    audioPlayer.finishName();
    expect(onPlaybackError).toHaveBeenCalledTimes(2);
  });

  test.each([
    [false, 99],
    [true, 10],
  ])('stops with one error when every name fails (repeat: %s)', (isRepeating, expectedNameId) => {
    const { actions, audioPlayer, getPlayback, onPlaybackError } = createHarness({ lastIndex: 9 });
    audioPlayer.failNames(ALL_NAME_IDS);
    if (isRepeating) actions.toggleRepeat();
    actions.play();
    expect(getPlayback()).toEqual(['stopped', expectedNameId, []]);
    expect(onPlaybackError).toHaveBeenCalledTimes(1);
  });

  test('reports the error again when the user tries again', () => {
    const { actions, audioPlayer, onPlaybackError } = createHarness();
    audioPlayer.failNames(ALL_NAME_IDS);
    actions.play();
    actions.play();
    expect(onPlaybackError).toHaveBeenCalledTimes(2);
  });

  test('stops at the same name with one error when the device refuses a playlist', () => {
    const { actions, audioPlayer, getPlayback, onPlaybackError } = createHarness({ lastIndex: 9 });
    jest.spyOn(audioPlayer, 'createPlaylist').mockImplementation(() => {
      throw new Error('Player unavailable');
    });
    actions.play();
    expect(getPlayback()).toEqual(['stopped', 10, []]);
    expect(onPlaybackError).toHaveBeenCalledTimes(1);
  });
});
