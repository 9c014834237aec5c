import { NAME_COUNT } from '@/content/names';
import type { AudioPlayer } from '@/services/audioPlayer';

/**
 * An in-memory AudioPlayer. Time never passes by itself, and every event is synchronous, so a
 * screen test wraps the controls in `act`.
 */
export function createFakeAudioPlayer() {
  const failingNameIds = new Set<number>();
  let clip = null;
  let playlist = null;

  function requirePlaylist() {
    if (!playlist) throw new Error('No playlist is loaded.');
    return playlist;
  }

  function startCurrentName() {
    const { index, isPlaying, listener } = playlist;
    if (!isPlaying) return;
    if (failingNameIds.has(index + 1)) {
      playlist.isPlaying = false;
      listener.onError(index);
    } else {
      listener.onProgress();
    }
  }

  function moveBy(offset: number) {
    const index = playlist.index + offset;
    if (!playlist.isRepeating && index < 0) return;
    if (!playlist.isRepeating && index === NAME_COUNT) {
      playlist.isPlaying = false;
      playlist.listener.onFinish();
      return;
    }
    playlist.index = (index + NAME_COUNT) % NAME_COUNT;
    playlist.listener.onIndexChange(playlist.index);
    startCurrentName();
  }

  function setPlayingFromSystem(isPlaying: boolean) {
    if (playlist.isPlaying === isPlaying) return;
    playlist.isPlaying = isPlaying;
    playlist.listener.onPlayingChange(isPlaying);
    startCurrentName();
  }

  function finishClip() {
    if (!clip) throw new Error('No clip is playing.');
    const { listener } = clip;
    clip = null;
    listener.onEnd();
  }

  const audioPlayer: AudioPlayer = {
    playClip(nameId, listener) {
      clip = failingNameIds.has(nameId) ? null : { nameId, listener };
      if (!clip) listener.onError();
    },
    stopClip() {
      clip = null;
    },
    createPlaylist(options, listener) {
      if (playlist) throw new Error('The previous playlist was not released.');
      playlist = { ...options, listener, isPlaying: false };
      return {
        play() {
          playlist.isPlaying = true;
          startCurrentName();
        },
        pause() {
          playlist.isPlaying = false;
        },
        skipTo(index) {
          playlist.index = index;
          startCurrentName();
        },
        setRepeating(isRepeating) {
          playlist.isRepeating = isRepeating;
        },
        setLanguage(language) {
          playlist.language = language;
        },
        release() {
          playlist = null;
        },
      };
    },
  };

  return {
    ...audioPlayer,

    /** Empty in silence. Two entries mean that a clip and the playlist overlap. */
    getAudibleNameIds: (): number[] => [
      ...(clip ? [clip.nameId] : []),
      ...(playlist?.isPlaying ? [playlist.index + 1] : []),
    ],

    /** Null when no playlist is loaded. */
    getGapSeconds: () => playlist?.gapSeconds ?? null,

    /** Null when no playlist is loaded. */
    getLockScreen: () => playlist && { nameId: playlist.index + 1, language: playlist.language },

    finishClip,

    /** Plays the playlist's current name and its gap to their end. */
    finishName() {
      if (!requirePlaylist().isPlaying) throw new Error('The playlist is paused.');
      moveBy(1);
    },

    /** Makes these names fail from their next start, as clips and in the playlist. */
    failNames(nameIds: readonly number[]) {
      nameIds.forEach((nameId) => failingNameIds.add(nameId));
    },

    /** Another app takes audio focus. Unplugging headphones has the same effect. */
    takeAudioFocus() {
      if (clip) finishClip();
      if (playlist) setPlayingFromSystem(false);
    },

    pressLockScreenButton(button: 'play' | 'pause' | 'next' | 'previous') {
      requirePlaylist();
      if (button === 'play' || button === 'pause') setPlayingFromSystem(button === 'play');
      else moveBy(button === 'next' ? 1 : -1);
    },
  };
}
