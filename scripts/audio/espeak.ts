import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

const WORDS_PER_MINUTE = 110;

/** Speaks `phonemes` into a WAV file and returns, in IPA, what espeak-ng reports having spoken. */
export async function synthesizeSpeech(phonemes: string, outputPath: string): Promise<string> {
  const { stdout } = await execFileAsync(
    'espeak-ng',
    [
      ...['--load', '-v', 'arabic.voice'],
      ...['-s', String(WORDS_PER_MINUTE)],
      ...['--ipa', '-w', outputPath],
      `[[${phonemes}]]`,
    ],
    // espeak-ng truncates a long voice path, so it gets a relative one.
    { cwd: __dirname },
  );
  return stdout.trim();
}
