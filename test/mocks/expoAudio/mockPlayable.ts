import { Platform } from 'react-native';

export const IS_IOS = Platform.OS === 'ios';
export const ITEM_SECONDS = 2;

/** The state that the native module shares between its players. */
export const deviceState = {
  playables: [],
  /** Native events reach JavaScript later than the call that causes them. */
  pendingEvents: [],
  failingSources: new Set(),
  isAudioFocusRefused: false,
  isPlaybackServiceRefused: false,
  lockScreen: null,
};

/** What expo-audio's player and playlist have in common. A subclass provides `source`. */
export class MockPlayable {
  listeners = new Set();
  state: 'loading' | 'ready' | 'ended' | 'failed' = 'loading';
  playWhenReady = false;
  currentTime = 0;
  isReleased = false;

  constructor(statusEventName, updateInterval) {
    this.statusEventName = statusEventName;
    this.updateInterval = updateInterval;
    deviceState.playables.push(this);
  }

  get playing() {
    return this.playWhenReady && this.state === 'ready';
  }

  get isLoaded() {
    return this.state === 'ready';
  }

  get currentStatus() {
    this.assertNotReleased();
    return {
      playing: this.playing,
      isLoaded: this.isLoaded || this.state === 'ended',
      isBuffering: this.state === 'loading',
      currentTime: this.currentTime,
      duration: this.isLoaded ? ITEM_SECONDS : 0,
      didJustFinish: false,
    };
  }

  addListener(eventName, listener) {
    if (eventName !== this.statusEventName) throw new Error(`${eventName} is not mocked.`);
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  removeAllListeners() {
    this.listeners.clear();
  }

  play() {
    this.assertNotReleased();
    // AudioModule.kt, playWithAudioFocus: returns without an event.
    if (!IS_IOS && deviceState.isAudioFocusRefused) return;
    this.setPlayWhenReady(true);
  }

  pause() {
    this.assertNotReleased();
    this.setPlayWhenReady(false);
  }

  release() {
    this.isReleased = true;
    this.playWhenReady = false;
  }

  // The members below are not part of the library's API.

  assertNotReleased() {
    if (this.isReleased) throw new Error('The shared object was already released.');
  }

  setPlayWhenReady(playWhenReady) {
    const wasPlaying = this.playing;
    this.playWhenReady = playWhenReady;
    if (this.playing !== wasPlaying) this.emitStatus();
  }

  emitStatus(overrides = {}) {
    const status = { ...this.currentStatus, ...overrides };
    deviceState.pendingEvents.push(() => this.listeners.forEach((listener) => listener(status)));
  }

  startLoading() {
    this.state = 'loading';
    this.currentTime = 0;
    this.emitStatus();
  }

  finishLoading() {
    if (deviceState.failingSources.has(this.source)) return this.failItem();
    this.state = 'ready';
    this.emitStatus();
  }

  endPlayback() {
    this.state = 'ended';
    this.emitStatus({ didJustFinish: true });
  }

  advanceTime(seconds) {
    const intervalSeconds = this.updateInterval / 1000;
    const endTime = Math.min(this.currentTime + seconds, ITEM_SECONDS);
    while (this.currentTime + intervalSeconds < endTime) {
      this.currentTime += intervalSeconds;
      this.emitStatus();
    }
    this.currentTime = endTime;
    if (endTime === ITEM_SECONDS) this.finishItem();
  }
}
