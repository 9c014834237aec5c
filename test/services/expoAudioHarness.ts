import { INITIAL_RECORDS } from '@/domain/records';
import { createExpoAudioPlayer } from '@/services/expoAudioPlayer';
import { createPlayerStore } from '@/stores/playerStore';
import { createRecordStore } from '@/stores/recordStore';
import { mockDevice } from '@test/mocks/expoAudio';

jest.mock('expo-audio', () => jest.requireActual('@test/mocks/expoAudio'));

// Jest turns every asset into the same number, so labels stand for the files.
jest.mock('@/services/audioAssets', () => ({
  NAME_ASSETS: Array.from({ length: 99 }, (_, index) => `name ${index + 1}`),
  GAP_ASSETS: { 0: null, 1: 'gap 1 s', 3: 'gap 3 s' },
}));

/** The real store and the Expo implementation, on the mock of expo-audio. */
export function createHarness(settings = {}) {
  mockDevice.reset();
  const recordStore = createRecordStore({
    ...INITIAL_RECORDS,
    settings: { ...INITIAL_RECORDS.settings, ...settings },
  });
  const onPlaybackError = jest.fn();
  const audioPlayer = createExpoAudioPlayer();
  const store = createPlayerStore({ audioPlayer, recordStore, onPlaybackError });
  return {
    store,
    recordStore,
    onPlaybackError,
    actions: store.getState(),
    getNameId: () => recordStore.getState().settings.lastIndex + 1,
  };
}

export function startPlayback(settings = {}) {
  const harness = createHarness(settings);
  harness.actions.play();
  mockDevice.flushEvents();
  return harness;
}

export function getAudibleSources() {
  mockDevice.flushEvents();
  return mockDevice.getAudibleSources();
}

/** Plays `itemCount` items to their end, and returns their sources. */
export function playItems(itemCount: number) {
  return Array.from({ length: itemCount }).flatMap(() => {
    const sources = getAudibleSources();
    mockDevice.advanceTime();
    mockDevice.flushEvents();
    return sources;
  });
}
