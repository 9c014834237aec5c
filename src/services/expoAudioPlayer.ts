import { setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer } from './audioPlayer';
import { createExpoClipPlayer } from './expoClipPlayer';
import { createExpoPlaylist } from './expoPlaylist';

/** Calls no native code until the first clip or playlist. */
export function createExpoAudioPlayer(): AudioPlayer {
  const clipPlayer = createExpoClipPlayer();
  let isAudioModeRequested = false;

  // Not awaited: both platforms apply the mode to playback that has already started, and
  // synchronous commands cannot overtake each other.
  function requestAudioMode(): void {
    if (isAudioModeRequested) return;
    isAudioModeRequested = true;
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    }).catch(() => {
      // Playback continues in the default mode, and the next clip or playlist tries again.
      isAudioModeRequested = false;
    });
  }

  return {
    playClip(nameId, listener) {
      requestAudioMode();
      clipPlayer.playClip(nameId, listener);
    },
    stopClip: clipPlayer.stopClip,
    createPlaylist(options, listener) {
      requestAudioMode();
      return createExpoPlaylist(options, listener);
    },
  };
}
