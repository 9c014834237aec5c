import { type AudioMetadata, type AudioPlaylistStatus, createAudioPlaylist } from 'expo-audio';
import { Platform } from 'react-native';

import { getName, getTranslation } from '@/content/names';
import type { Language } from '@/content/types';
import { i18n } from '@/locales/i18n';

import type { Playlist, PlaylistListener, PlaylistOptions } from './audioPlayer';
import { createAudioQueue } from './audioQueue';

const STATUS_INTERVAL_MS = 250;

/**
 * The lock screen's next button emits the same events as the end of a name. A name that played to
 * its end had less than this duration left in its last status, even if one status was missed.
 */
const NATURAL_END_TOLERANCE_SECONDS = 0.6;

function getLockScreenMetadata(index: number, language: Language): AudioMetadata {
  const name = getName(index + 1);
  return {
    title: name.phonetic,
    artist: getTranslation(name, language),
    albumTitle: i18n.t('app.title'),
  };
}

/** `playing` is unreliable while an item loads: it is false between two items on iOS. */
function isItemLoading(status: AudioPlaylistStatus): boolean {
  // In a browser, a preloaded item reports `isBuffering` until its end, so `currentTime` decides.
  const hasStarted = status.currentTime > 0;
  return !hasStarted && (status.isBuffering || !status.isLoaded);
}

export function createExpoPlaylist(options: PlaylistOptions, listener: PlaylistListener): Playlist {
  const queue = createAudioQueue(options.gapSeconds);
  let { language, isRepeating } = options;
  let itemIndex = queue.getItemIndex(options.index);
  /** The duration left in the current item at its last status. */
  let remainingSeconds = Infinity;
  let isPlaying = false;

  const nativePlaylist = createAudioPlaylist({
    sources: queue.sources,
    loop: isRepeating ? 'all' : 'none',
    updateInterval: STATUS_INTERVAL_MS,
  });
  // The trackChanged event is not needed: a status with the new index always follows it.
  const subscription = nativePlaylist.addListener('playlistStatusUpdate', handleStatus);

  function handleStatus(status: AudioPlaylistStatus): void {
    // Android adds `error`, which the library's type omits.
    if ('error' in status && status.error) {
      return listener.onError(queue.getNameIndex(status.currentIndex));
    }
    if (status.didJustFinish) return listener.onFinish();

    // A stale status still tells how much of the item was played.
    if (status.currentIndex === itemIndex) recordProgress(status);
    if (isStale(status)) return;

    if (!isItemLoading(status)) updateIsPlaying(status.playing);
    if (status.currentIndex !== itemIndex) handleItemChange(status.currentIndex);
  }

  function recordProgress({ currentTime, duration }: AudioPlaylistStatus): void {
    if (duration > 0) remainingSeconds = duration - currentTime;
    if (currentTime > 0 && !queue.isGap(itemIndex)) listener.onProgress();
  }

  /** Events are asynchronous: one emitted before a skip or a pause can arrive after it. */
  function isStale(status: AudioPlaylistStatus): boolean {
    const { currentIndex, playing } = nativePlaylist.currentStatus;
    return status.currentIndex !== currentIndex || status.playing !== playing;
  }

  function updateIsPlaying(nextIsPlaying: boolean): void {
    if (nextIsPlaying === isPlaying) return;
    isPlaying = nextIsPlaying;
    listener.onPlayingChange(isPlaying);
  }

  function handleItemChange(reachedItemIndex: number): void {
    const isAfterLastName =
      queue.isGap(reachedItemIndex) && reachedItemIndex === queue.sources.length - 1;
    if (isAfterLastName && !isRepeating) return listener.onFinish();

    const targetItemIndex = getTargetItemIndex(reachedItemIndex);
    if (targetItemIndex === reachedItemIndex) setItemIndex(targetItemIndex);
    else skipToItem(targetItemIndex);
    listener.onIndexChange(queue.getNameIndex(targetItemIndex));
  }

  /** The lock screen's buttons move by one item. Completes a move that stopped on a gap. */
  function getTargetItemIndex(reachedItemIndex: number): number {
    if (!queue.isGap(reachedItemIndex)) return reachedItemIndex;

    const wasPreviousPressed = queue.getNextItemIndex(reachedItemIndex) === itemIndex;
    if (wasPreviousPressed) return reachedItemIndex - 1;

    const wasCutShort = !isPlaying || remainingSeconds > NATURAL_END_TOLERANCE_SECONDS;
    const wasNextPressed = reachedItemIndex === itemIndex + 1 && wasCutShort;
    return wasNextPressed ? queue.getNextItemIndex(reachedItemIndex) : reachedItemIndex;
  }

  function setItemIndex(nextItemIndex: number): void {
    const hasNameChanged = queue.getNameIndex(nextItemIndex) !== queue.getNameIndex(itemIndex);
    itemIndex = nextItemIndex;
    remainingSeconds = Infinity;
    if (hasNameChanged) updateLockScreen();
  }

  function skipToItem(nextItemIndex: number): void {
    setItemIndex(nextItemIndex);
    nativePlaylist.skipTo(nextItemIndex);
    // iOS rebuilds its queue, and restarts it only if the previous item had finished loading.
    if (isPlaying) nativePlaylist.play();
  }

  function updateLockScreen(): void {
    const metadata = getLockScreenMetadata(queue.getNameIndex(itemIndex), language);
    nativePlaylist.updateLockScreenMetadata(metadata);
  }

  function release(): void {
    subscription.remove();
    // destroy() clears the lock screen, but it neither stops the sound nor frees the player.
    nativePlaylist.pause();
    nativePlaylist.destroy();
    nativePlaylist.release();
  }

  try {
    if (itemIndex > 0) nativePlaylist.skipTo(itemIndex);
    nativePlaylist.setActiveForLockScreen(true, getLockScreenMetadata(options.index, language), {
      showNextTrack: true,
      showPreviousTrack: true,
    });
  } catch (error) {
    // Android can refuse to start the playback service while the app is in the background.
    release();
    throw error;
  }

  return {
    play() {
      isPlaying = true;
      nativePlaylist.play();
      // Android emits no event when it refuses audio focus, as it does during a phone call.
      if (Platform.OS === 'android') handleStatus(nativePlaylist.currentStatus);
    },
    pause() {
      isPlaying = false;
      nativePlaylist.pause();
    },
    skipTo: (index) => skipToItem(queue.getItemIndex(index)),
    setRepeating(nextIsRepeating) {
      isRepeating = nextIsRepeating;
      nativePlaylist.loop = isRepeating ? 'all' : 'none';
    },
    setLanguage(nextLanguage) {
      language = nextLanguage;
      updateLockScreen();
    },
    release,
  };
}
