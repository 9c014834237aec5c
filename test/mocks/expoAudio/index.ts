// A mock of expo-audio 58.0.12 that behaves as iOS or Android, according to the Jest preset.
// Usage: jest.mock('expo-audio', () => jest.requireActual('@test/mocks/expoAudio'));

import { deviceState, ITEM_SECONDS } from './mockPlayable';
import { MockPlayer } from './mockPlayer';
import { MockPlaylist } from './mockPlaylist';

export const createAudioPlayer = jest.fn((source, options) => new MockPlayer(source, options));
export const createAudioPlaylist = jest.fn((options) => new MockPlaylist(options));
export const setAudioModeAsync = jest.fn(async () => {});

function getLivePlayables() {
  return deviceState.playables.filter((playable) => !playable.isReleased);
}

function getAudiblePlayables() {
  return getLivePlayables().filter((playable) => playable.playing);
}

/** Delivers pending events and loads pending items until the device is idle. */
function flushEvents() {
  for (;;) {
    while (deviceState.pendingEvents.length > 0) deviceState.pendingEvents.shift()();
    const loadingPlayable = getLivePlayables().find(({ state }) => state === 'loading');
    if (!loadingPlayable) return;
    loadingPlayable.finishLoading();
  }
}

/** Stands for the phone. No event reaches JavaScript before `flushEvents`. */
export const mockDevice = {
  flushEvents,
  getAudibleSources: () => getAudiblePlayables().map(({ source }) => source),
  getLivePlayerCount: () => getLivePlayables().length,
  getLockScreenMetadata: () => deviceState.lockScreen?.metadata ?? null,

  /** Plays at most to the end of the current item, which is the default. */
  advanceTime(seconds = ITEM_SECONDS) {
    getAudiblePlayables().forEach((playable) => playable.advanceTime(seconds));
  },

  failSource(source) {
    deviceState.failingSources.add(source);
  },

  /** A transient loss of audio focus. Returns the function that ends it. */
  interruptAudio() {
    const interruptedPlayables = getAudiblePlayables();
    interruptedPlayables.forEach((playable) => playable.pause());
    return () =>
      interruptedPlayables.filter(({ isReleased }) => !isReleased).forEach((item) => item.play());
  },

  refuseAudioFocus() {
    deviceState.isAudioFocusRefused = true;
  },

  refusePlaybackService() {
    deviceState.isPlaybackServiceRefused = true;
  },

  pressLockScreenButton(button: 'play' | 'pause' | 'next' | 'previous') {
    const { playlist, options } = deviceState.lockScreen;
    const isShown = { next: options.showNextTrack, previous: options.showPreviousTrack };
    if (button in isShown && !isShown[button]) throw new Error(`The ${button} button is hidden.`);
    playlist[button]();
  },

  reset() {
    Object.assign(deviceState, {
      playables: [],
      pendingEvents: [],
      failingSources: new Set(),
      isAudioFocusRefused: false,
      isPlaybackServiceRefused: false,
      lockScreen: null,
    });
    [createAudioPlayer, createAudioPlaylist, setAudioModeAsync].forEach((mock) => mock.mockClear());
  },
};
