import { type AudioPlayer as NativePlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';

import { NAME_ASSETS } from './audioAssets';
import type { AudioPlayer, ClipListener } from './audioPlayer';

/** Plays every clip on one native player, because Android limits the number of players. */
export function createExpoClipPlayer(): Pick<AudioPlayer, 'playClip' | 'stopClip'> {
  let player: NativePlayer | null = null;
  /** Null while no clip is playing. */
  let listener: ClipListener | null = null;

  function playClip(nameId: number, clipListener: ClipListener): void {
    const source = NAME_ASSETS[nameId - 1];
    if (source === undefined) throw new RangeError(`No audio asset exists for nameId ${nameId}.`);
    if (player) {
      player.replace(source);
    } else {
      player = createAudioPlayer(source);
      player.addListener('playbackStatusUpdate', handleStatus);
    }
    listener = clipListener;
    player.play();
  }

  // Releases instead of pausing. On iOS, pause() deactivates the audio session 100 ms later, which
  // would stop a playlist that is still loading, and a paused clip resumes after a phone call.
  function stopClip(): void {
    listener = null;
    player?.removeAllListeners('playbackStatusUpdate');
    player?.release();
    player = null;
  }

  // `status` can describe the previous clip, so the player's current properties confirm an end.
  function handleStatus(status: AudioStatus): void {
    if (!player || !listener) return;
    const clipListener = listener;
    if (status.error) {
      stopClip();
      clipListener.onError();
    } else if (status.didJustFinish && player.currentTime > 0) {
      listener = null;
      clipListener.onEnd();
    } else if (!status.playing && player.isLoaded && player.paused) {
      // The system paused the clip, or refused it audio focus.
      stopClip();
      clipListener.onEnd();
    }
  }

  return { playClip, stopClip };
}
