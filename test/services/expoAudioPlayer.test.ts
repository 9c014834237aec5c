import { Platform } from 'react-native';

import { updateSettings } from '@/stores/recordStore';
import { createAudioPlaylist, mockDevice, setAudioModeAsync } from '@test/mocks/expoAudio';

import { createHarness, getAudibleSources, playItems, startPlayback } from './expoAudioHarness';

describe('audio mode', () => {
  test('calls no native code before the first play', () => {
    createHarness().actions.skipToNext();
    expect(mockDevice.getLivePlayerCount()).toBe(0);
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  test.each(['play', 'toggleClip'])('ignores the silent switch from the first %s', (action) => {
    createHarness().actions[action](1);
    expect(setAudioModeAsync.mock.calls).toEqual([
      [{ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' }],
    ]);
  });

  test('requests the mode again after a rejection, and not after a success', async () => {
    const { actions } = createHarness();
    setAudioModeAsync.mockRejectedValueOnce(new Error('Session busy'));
    for (const nameId of [1, 2, 3]) {
      actions.toggleClip(nameId);
      await Promise.resolve();
    }
    expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
  });
});

describe('continuous playback', () => {
  test.each([
    [0, ['name 1', 'name 2', 'name 3']],
    [1, ['name 1', 'gap 1 s', 'name 2']],
    [3, ['name 1', 'gap 3 s', 'name 2']],
  ])('separates names with a gap of %i s', (gapSeconds, expectedSources) => {
    startPlayback({ gapSeconds });
    expect(playItems(3)).toEqual(expectedSources);
  });

  test.each([
    [0, 99],
    [1, 197],
  ])('stops as name 99 ends, with a gap of %i s', (gapSeconds, itemCount) => {
    const { store, getNameId } = startPlayback({ gapSeconds });
    expect(playItems(itemCount).at(-1)).toBe('name 99');
    expect([store.getState().status, getNameId()]).toEqual(['stopped', 99]);
    expect(createAudioPlaylist).toHaveBeenCalledTimes(1);
  });

  test('resumes from lastIndex', () => {
    const { getNameId } = startPlayback({ lastIndex: 41 });
    expect([getAudibleSources(), getNameId()]).toEqual([['name 42'], 42]);
  });

  test('keeps the name just heard during a gap', () => {
    const { getNameId } = startPlayback();
    playItems(1);
    expect([getAudibleSources(), getNameId()]).toEqual([['gap 1 s'], 1]);
  });

  test('repeats with a gap between names 99 and 1', () => {
    startPlayback({ lastIndex: 98 }).actions.toggleRepeat();
    expect(playItems(3)).toEqual(['name 99', 'gap 1 s', 'name 1']);
  });

  test('stops after the last gap when repeat is turned off during it', () => {
    const { actions, store } = startPlayback({ lastIndex: 98 });
    actions.toggleRepeat();
    playItems(1);
    actions.toggleRepeat();
    playItems(1);
    expect(store.getState().status).toBe('stopped');
  });

  test('keeps the name and frees the previous playlist when the gap changes', () => {
    const { recordStore } = startPlayback({ lastIndex: 9 });
    updateSettings(recordStore, { gapSeconds: 3 });
    expect(playItems(2)).toEqual(['name 10', 'gap 3 s']);
    expect(mockDevice.getLivePlayerCount()).toBe(1);
  });

  test('never reports a pause while items load', () => {
    const { actions, store } = createHarness();
    const statuses = new Set();
    store.subscribe(({ status }) => statuses.add(status));
    actions.play();
    playItems(3);
    actions.skipToIndex(50);
    playItems(1);
    expect([...statuses]).toEqual(['playing']);
  });

  test('plays the last of several rapid skips, and never moves back', () => {
    const { actions, recordStore, getNameId } = startPlayback();
    const nameIds = [];
    recordStore.subscribe(() => nameIds.push(getNameId()));
    actions.skipToNext();
    actions.skipToNext();
    expect([getAudibleSources(), nameIds]).toEqual([['name 3'], [2, 3]]);
  });

  test('ignores a playing status that was emitted before a pause', () => {
    const { actions, store } = startPlayback();
    const statuses = new Set();
    mockDevice.advanceTime(1);
    actions.pause();
    store.subscribe(({ status }) => statuses.add(status));
    mockDevice.flushEvents();
    expect(statuses).not.toContain('playing');
  });

  test('follows an interruption and its end', () => {
    const { store } = startPlayback();
    const endInterruption = mockDevice.interruptAudio();
    expect([getAudibleSources(), store.getState().status]).toEqual([[], 'paused']);
    endInterruption();
    expect([getAudibleSources(), store.getState().status]).toEqual([['name 1'], 'playing']);
  });

  test('frees the player and the lock screen on stop', () => {
    startPlayback().actions.stop();
    expect([mockDevice.getLivePlayerCount(), mockDevice.getLockScreenMetadata()]).toEqual([
      0,
      null,
    ]);
  });

  test('plays the name after a failed one', () => {
    const { getNameId } = startPlayback({ gapSeconds: 0 });
    mockDevice.failSource('name 2');
    expect([playItems(1), getAudibleSources(), getNameId()]).toEqual([['name 1'], ['name 3'], 3]);
  });
});

if (Platform.OS === 'android') {
  describe('failures that only Android reports', () => {
    test('reports each of two failures that a valid name separates', () => {
      const { onPlaybackError } = startPlayback();
      ['name 2', 'name 4'].forEach(mockDevice.failSource);
      expect(playItems(5)).toEqual(['name 1', 'gap 1 s', 'name 3', 'gap 1 s', 'name 5']);
      expect(onPlaybackError).toHaveBeenCalledTimes(2);
    });

    test('stops with one error when every name fails with repeat on', () => {
      const { actions, store, onPlaybackError } = createHarness();
      for (let nameId = 1; nameId <= 99; nameId += 1) mockDevice.failSource(`name ${nameId}`);
      actions.toggleRepeat();
      actions.play();
      mockDevice.flushEvents();
      expect([store.getState().status, mockDevice.getLivePlayerCount()]).toEqual(['stopped', 0]);
      expect(onPlaybackError).toHaveBeenCalledTimes(1);
    });

    test('stays paused when audio focus is refused', () => {
      const { actions, store } = startPlayback();
      actions.pause();
      mockDevice.flushEvents();
      mockDevice.refuseAudioFocus();
      actions.play();
      expect(store.getState().status).toBe('paused');
    });

    test('frees the player and reports an error when the playback service is refused', () => {
      const { actions, onPlaybackError } = createHarness();
      mockDevice.refusePlaybackService();
      actions.play();
      expect(mockDevice.getLivePlayerCount()).toBe(0);
      expect(onPlaybackError).toHaveBeenCalledTimes(1);
    });
  });
}
