import { createStore, type StoreApi } from 'zustand';

import { NAME_COUNT } from '@/content/names';
import { getAdjacentIndex } from '@/domain/playlistOrder';
import type { AudioPlayer, Playlist, PlaylistListener } from '@/services/audioPlayer';

import { type RecordStore, updateSettings } from './recordStore';

const LAST_INDEX = NAME_COUNT - 1;

/** The current name of continuous playback is `settings.lastIndex` in the record store. */
export interface PlayerState {
  /** The name whose single clip is playing. */
  readonly clipNameId: number | null;
  /** The status of continuous playback. */
  readonly status: 'stopped' | 'playing' | 'paused';
  readonly isRepeating: boolean;
  readonly playClip: (nameId: number) => void;
  readonly toggleClip: (nameId: number) => void;
  readonly stopClip: () => void;
  readonly play: () => void;
  readonly pause: () => void;
  readonly stop: () => void;
  readonly skipToNext: () => void;
  readonly skipToPrevious: () => void;
  readonly skipToIndex: (index: number) => void;
  readonly toggleRepeat: () => void;
}

export type PlayerStore = StoreApi<PlayerState>;

interface PlayerStoreOptions {
  readonly audioPlayer: AudioPlayer;
  readonly recordStore: RecordStore;
  /** Called once for a failed clip, and once for a run of consecutive failed names. */
  readonly onPlaybackError: () => void;
}

export function createPlayerStore(options: PlayerStoreOptions): PlayerStore {
  const { audioPlayer, recordStore, onPlaybackError } = options;

  /** Null while `status` is "stopped". */
  let playlist: Playlist | null = null;
  /** Distinguishes the end of playback from a jump to the last name: both leave LAST_INDEX. */
  let hasFinished = false;
  let consecutiveFailureCount = 0;

  const store = createStore<PlayerState>(() => ({
    clipNameId: null,
    status: 'stopped',
    isRepeating: false,
    playClip,
    toggleClip,
    stopClip,
    play,
    pause,
    stop,
    skipToNext: () => skipByOffset(1),
    skipToPrevious: () => skipByOffset(-1),
    skipToIndex,
    toggleRepeat,
  }));

  const playlistListener: PlaylistListener = {
    onIndexChange: saveIndex,
    onPlayingChange(isPlaying) {
      if (isPlaying) stopClip();
      store.setState({ status: isPlaying ? 'playing' : 'paused' });
    },
    onProgress() {
      consecutiveFailureCount = 0;
    },
    onFinish: finishPlayback,
    onError: skipFailedName,
  };

  function getIndex(): number {
    return recordStore.getState().settings.lastIndex;
  }

  function saveIndex(lastIndex: number): void {
    if (lastIndex !== getIndex()) updateSettings(recordStore, { lastIndex });
  }

  function skipByOffset(offset: 1 | -1): void {
    const index = getAdjacentIndex(getIndex(), offset, store.getState().isRepeating);
    if (index !== null) skipToIndex(index);
  }

  function toggleClip(nameId: number): void {
    if (store.getState().clipNameId === nameId) stopClip();
    else playClip(nameId);
  }

  function playClip(nameId: number): void {
    pause();
    store.setState({ clipNameId: nameId });
    try {
      audioPlayer.playClip(nameId, {
        onEnd: () => store.setState({ clipNameId: null }),
        onError: reportClipFailure,
      });
    } catch {
      reportClipFailure();
    }
  }

  function reportClipFailure(): void {
    stopClip();
    onPlaybackError();
  }

  function stopClip(): void {
    if (store.getState().clipNameId === null) return;
    audioPlayer.stopClip();
    store.setState({ clipNameId: null });
  }

  function play(): void {
    stopClip();
    if (hasFinished) saveIndex(0);
    hasFinished = false;
    consecutiveFailureCount = 0;
    store.setState({ status: 'playing' });
    if (playlist) playlist.play();
    else loadPlaylist();
  }

  function pause(): void {
    if (!playlist) return;
    store.setState({ status: 'paused' });
    playlist.pause();
  }

  function stop(): void {
    releasePlaylist();
    store.setState({ status: 'stopped' });
  }

  function skipToIndex(index: number): void {
    if (index < 0 || index > LAST_INDEX) return;
    hasFinished = false;
    consecutiveFailureCount = 0;
    saveIndex(index);
    playlist?.skipTo(index);
  }

  function toggleRepeat(): void {
    const isRepeating = !store.getState().isRepeating;
    store.setState({ isRepeating });
    playlist?.setRepeating(isRepeating);
  }

  function releasePlaylist(): void {
    playlist?.release();
    playlist = null;
  }

  /** Replaces the playlist with one that starts at the current name, and keeps `status`. */
  function loadPlaylist(): void {
    releasePlaylist();
    const { lastIndex: index, gapSeconds, language } = recordStore.getState().settings;
    const { status, isRepeating } = store.getState();
    const playlistOptions = { index, gapSeconds, language, isRepeating };
    try {
      playlist = audioPlayer.createPlaylist(playlistOptions, playlistListener);
    } catch {
      // The cause is the device, not a file, so skipping to another name would fail again.
      stop();
      if (consecutiveFailureCount === 0) onPlaybackError();
      return;
    }
    if (status === 'playing') playlist.play();
  }

  function finishPlayback(): void {
    hasFinished = true;
    saveIndex(LAST_INDEX);
    stop();
  }

  function skipFailedName(index: number): void {
    consecutiveFailureCount += 1;
    if (consecutiveFailureCount === 1) onPlaybackError();
    if (index === LAST_INDEX && !store.getState().isRepeating) return finishPlayback();
    saveIndex((index + 1) % NAME_COUNT);
    if (consecutiveFailureCount < NAME_COUNT) loadPlaylist();
    else stop();
  }

  recordStore.subscribe(({ settings }, { settings: previousSettings }) => {
    if (!playlist) return;
    // The gaps are items of the playlist, so another duration needs another playlist.
    if (settings.gapSeconds !== previousSettings.gapSeconds) loadPlaylist();
    else if (settings.language !== previousSettings.language) {
      playlist.setLanguage(settings.language);
    }
  });

  return store;
}
