import { createHarness, startPlayback } from './playerHarness';

describe('clips', () => {
  test('plays a name without changing continuous playback', () => {
    const { actions, store, getPlayback } = createHarness();
    actions.toggleClip(7);
    expect([store.getState().clipNameId, getPlayback()]).toEqual([7, ['stopped', 1, [7]]]);
  });

  test.each([
    ['a second toggle', ({ actions }) => actions.toggleClip(7)],
    ['stopClip', ({ actions }) => actions.stopClip()],
    ['its end', ({ audioPlayer }) => audioPlayer.finishClip()],
    ['a loss of audio focus', ({ audioPlayer }) => audioPlayer.takeAudioFocus()],
  ])('is silent after %s', (_description, endClip) => {
    const harness = createHarness();
    harness.actions.toggleClip(7);
    endClip(harness);
    expect(harness.store.getState().clipNameId).toBeNull();
    expect(harness.audioPlayer.getAudibleNameIds()).toEqual([]);
  });

  test('replaces the previous clip', () => {
    const { actions, audioPlayer, store } = createHarness();
    actions.toggleClip(7);
    actions.toggleClip(8);
    expect([store.getState().clipNameId, audioPlayer.getAudibleNameIds()]).toEqual([8, [8]]);
  });

  test('pauses continuous playback, which stays paused after the clip', () => {
    const { actions, audioPlayer, getPlayback } = startPlayback();
    actions.toggleClip(7);
    expect(getPlayback()).toEqual(['paused', 1, [7]]);
    audioPlayer.finishClip();
    expect(getPlayback()).toEqual(['paused', 1, []]);
  });

  test.each([
    ['the app', ({ actions }) => actions.play()],
    ['the lock screen', ({ audioPlayer }) => audioPlayer.pressLockScreenButton('play')],
  ])('stops when %s resumes continuous playback', (_description, resumePlayback) => {
    const harness = startPlayback();
    harness.actions.toggleClip(7);
    resumePlayback(harness);
    expect(harness.store.getState().clipNameId).toBeNull();
    expect(harness.getPlayback()).toEqual(['playing', 1, [1]]);
  });

  test('reports a failure, and plays no other name', () => {
    const { actions, audioPlayer, store, onPlaybackError } = createHarness();
    audioPlayer.failNames([7]);
    actions.toggleClip(7);
    expect([store.getState().clipNameId, audioPlayer.getAudibleNameIds()]).toEqual([null, []]);
    expect(onPlaybackError).toHaveBeenCalledTimes(1);
  });
});
