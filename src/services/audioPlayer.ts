import type { Language } from '@/content/types';
import type { GapSeconds } from '@/domain/records';

// Every `index` in this file is the zero-based position of a name; gaps have no index.

/** Receives at most one call, and none after `stopClip` or the next `playClip`. */
export interface ClipListener {
  /** The clip reached its end, or the system interrupted it. */
  onEnd(): void;
  onError(): void;
}

export interface PlaylistOptions {
  readonly index: number;
  readonly gapSeconds: GapSeconds;
  readonly isRepeating: boolean;
  /** The language of the translation on the lock screen. */
  readonly language: Language;
}

/** Receives the changes that the caller did not request, and no call after `release`. */
export interface PlaylistListener {
  /** Playback or the lock screen moved to another name. A gap belongs to the name before it. */
  onIndexChange(index: number): void;
  /** The lock screen, audio focus or the headphones paused or resumed playback. */
  onPlayingChange(isPlaying: boolean): void;
  /** The current name is audible, so its file is valid. Called any number of times per name. */
  onProgress(): void;
  /** The last name ended with repeat off. The playlist can only be released. */
  onFinish(): void;
  /** The name at `index` failed to play. The playlist can only be released. */
  onError(index: number): void;
}

/** All the names in order. It occupies the lock screen until it is released. */
export interface Playlist {
  play(): void;
  pause(): void;
  /** Moves to the start of a name, and stays playing or paused. */
  skipTo(index: number): void;
  setRepeating(isRepeating: boolean): void;
  setLanguage(language: Language): void;
  release(): void;
}

export interface AudioPlayer {
  /** Plays one name in place of the previous clip. Throws if the device refuses a player. */
  playClip(nameId: number, listener: ClipListener): void;
  stopClip(): void;
  /** Returns a paused playlist. Throws if the device refuses a player. */
  createPlaylist(options: PlaylistOptions, listener: PlaylistListener): Playlist;
}
