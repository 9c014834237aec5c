import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const AUDIO_DIRECTORY = join(__dirname, '../../assets/audio');

/** Loads the asset list with each file replaced by its name. */
function loadAssetFileNames() {
  for (const fileName of readdirSync(AUDIO_DIRECTORY)) {
    jest.doMock(join(AUDIO_DIRECTORY, fileName), () => fileName);
  }
  return jest.requireActual('@/services/audioAssets');
}

describe('audio assets', () => {
  const { NAME_ASSETS, GAP_ASSETS } = loadAssetFileNames();

  test('lists the 99 clips in the order of the names', () => {
    const expectedFileNames = Array.from(
      { length: 99 },
      (_, index) => `${String(index + 1).padStart(3, '0')}.mp3`,
    );
    expect(NAME_ASSETS).toEqual(expectedFileNames);
  });

  test('maps each gap to the silence of its duration', () => {
    expect(GAP_ASSETS).toEqual({ 0: null, 1: 'silence-1s.mp3', 3: 'silence-3s.mp3' });
  });
});
