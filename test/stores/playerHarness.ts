import { INITIAL_RECORDS } from '@/domain/records';
import { createPlayerStore } from '@/stores/playerStore';
import { createRecordStore } from '@/stores/recordStore';
import { createFakeAudioPlayer } from '@test/fakes/fakeAudioPlayer';

export function createHarness(settings = {}) {
  const audioPlayer = createFakeAudioPlayer();
  const recordStore = createRecordStore({
    ...INITIAL_RECORDS,
    settings: { ...INITIAL_RECORDS.settings, ...settings },
  });
  const onPlaybackError = jest.fn();
  const store = createPlayerStore({ audioPlayer, recordStore, onPlaybackError });
  return {
    audioPlayer,
    recordStore,
    store,
    onPlaybackError,
    actions: store.getState(),
    /** The status, the current name's id and the audible names' ids. */
    getPlayback: () => [
      store.getState().status,
      recordStore.getState().settings.lastIndex + 1,
      audioPlayer.getAudibleNameIds(),
    ],
  };
}

export function startPlayback(settings = {}) {
  const harness = createHarness(settings);
  harness.actions.play();
  return harness;
}
