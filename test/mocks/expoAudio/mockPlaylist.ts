import { deviceState, IS_IOS, MockPlayable } from './mockPlayable';

/** Follows AudioPlaylist.swift and AudioPlaylist.kt. */
export class MockPlaylist extends MockPlayable {
  currentIndex = 0;

  constructor({ sources, updateInterval = 500, loop = 'none' }) {
    super('playlistStatusUpdate', updateInterval);
    this.sources = sources;
    this.loop = loop;
    // Android sets the loop mode, which emits a status, before it prepares the player.
    if (!IS_IOS) this.emitStatus({ isBuffering: false });
  }

  get currentStatus() {
    return { ...super.currentStatus, currentIndex: this.currentIndex };
  }

  next() {
    if (this.currentIndex < this.sources.length - 1) this.moveTo(this.currentIndex + 1);
    else if (this.loop === 'all') this.skipTo(0);
  }

  previous() {
    if (this.currentIndex > 0) this.skipTo(this.currentIndex - 1);
    else if (this.loop === 'all') this.skipTo(this.sources.length - 1);
  }

  skipTo(index) {
    this.assertNotReleased();
    if (index < 0 || index >= this.sources.length) return;
    if (IS_IOS) {
      // rebuildPlaylist empties the queue, which emits a status with the previous index, and
      // skipTo restarts playback only if `isPlaying` was true.
      this.playWhenReady = this.playing;
      this.startLoading();
    }
    this.moveTo(index);
  }

  setActiveForLockScreen(isActive, metadata, options) {
    if (deviceState.isPlaybackServiceRefused) throw new Error('Not allowed to start service');
    deviceState.lockScreen = isActive ? { playlist: this, metadata, options } : null;
  }

  updateLockScreenMetadata(metadata) {
    this.assertNotReleased();
    if (deviceState.lockScreen?.playlist === this) deviceState.lockScreen.metadata = metadata;
  }

  /** Neither pauses nor releases the player. */
  destroy() {
    this.assertNotReleased();
    if (deviceState.lockScreen?.playlist === this) deviceState.lockScreen = null;
  }

  // The members below are not part of the library's API.

  get source() {
    return this.sources[this.currentIndex];
  }

  moveTo(index) {
    this.currentIndex = index;
    // After an error ExoPlayer is idle until prepare(), which only the constructor calls.
    if (this.state !== 'failed') this.startLoading();
  }

  finishItem() {
    const isLastItem = this.currentIndex === this.sources.length - 1;
    if (isLastItem && this.loop === 'none') this.endPlayback();
    else this.moveTo((this.currentIndex + 1) % this.sources.length);
  }

  failItem() {
    const isLastItem = this.currentIndex === this.sources.length - 1;
    // AVQueuePlayer drops a failed item, and the library reports nothing.
    if (IS_IOS && !isLastItem) return this.moveTo(this.currentIndex + 1);
    this.state = 'failed';
    if (!IS_IOS) this.emitStatus({ error: { message: 'Source error', code: 2005 } });
  }
}
