import { IS_IOS, MockPlayable } from './mockPlayable';

/** Follows AudioPlayer.swift and AudioPlayer.kt. */
export class MockPlayer extends MockPlayable {
  constructor(source, { updateInterval = 500 } = {}) {
    super('playbackStatusUpdate', updateInterval);
    this.source = source;
  }

  get paused() {
    return IS_IOS ? !this.playWhenReady : !this.playing;
  }

  replace(source) {
    this.assertNotReleased();
    this.source = source;
    this.startLoading();
  }

  // The members below are not part of the library's API.

  finishItem() {
    this.endPlayback();
  }

  failItem() {
    this.state = 'failed';
    this.emitStatus({ error: 'Source error' });
  }
}
