import { createAudioPlayer, mockDevice } from '@test/mocks/expoAudio';

import { createHarness, getAudibleSources, playItems } from './expoAudioHarness';

function startClip(nameId: number) {
  const harness = createHarness();
  harness.actions.toggleClip(nameId);
  mockDevice.flushEvents();
  return harness;
}

describe('clips', () => {
  test('plays the asset of the name, and ends with it', () => {
    const { store } = startClip(7);
    expect(store.getState().clipNameId).toBe(7);
    expect(playItems(1)).toEqual(['name 7']);
    expect(store.getState().clipNameId).toBeNull();
  });

  test('plays all 99 clips on one native player', () => {
    const { actions } = createHarness();
    for (let nameId = 1; nameId <= 99; nameId += 1) {
      actions.toggleClip(nameId);
      expect(playItems(1)).toEqual([`name ${nameId}`]);
    }
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  });

  test('ignores the end of the previous clip when it arrives late', () => {
    const { actions, store } = startClip(7);
    mockDevice.advanceTime();
    actions.toggleClip(8);
    expect([getAudibleSources(), store.getState().clipNameId]).toEqual([['name 8'], 8]);
  });

  test('frees the player when the clip is stopped', () => {
    startClip(7).actions.stopClip();
    expect(mockDevice.getLivePlayerCount()).toBe(0);
  });

  test('ends an interrupted clip, which does not resume afterwards', () => {
    const { store } = startClip(7);
    const endInterruption = mockDevice.interruptAudio();
    mockDevice.flushEvents();
    endInterruption();
    expect([getAudibleSources(), store.getState().clipNameId]).toEqual([[], null]);
  });

  test('reports a failed clip once, and plays the next one', () => {
    const { actions, onPlaybackError } = createHarness();
    mockDevice.failSource('name 7');
    actions.toggleClip(7);
    mockDevice.flushEvents();
    actions.toggleClip(8);
    expect(getAudibleSources()).toEqual(['name 8']);
    expect(onPlaybackError).toHaveBeenCalledTimes(1);
  });

  test('reports a name that has no asset', () => {
    expect(startClip(100).onPlaybackError).toHaveBeenCalledTimes(1);
  });
});
