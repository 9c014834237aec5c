import { execFileSync, spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'ihsa-audio-test-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createDirectory() {
  return mkdtempSync(path.join(rootDirectory, 'directory-'));
}

/** Writes a stereo 44.1 kHz file whose samples are the ffmpeg expression `signal` of time `t`. */
export function createRecording({ signal, seconds, extension = 'wav' }) {
  const filePath = path.join(createDirectory(), `recording.${extension}`);
  const source = `aevalsrc='${signal}':sample_rate=44100:duration=${seconds}`;
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, '-ac', '2', filePath]);
  return filePath;
}

export function getToneSignal({ start = 0, end, amplitude = 0.3 }) {
  return `${amplitude}*sin(2*PI*440*t)*between(t,${start},${end})`;
}

export function createTone(seconds, extension = 'wav') {
  return createRecording({ signal: getToneSignal({ end: seconds }), seconds, extension });
}

/** Creates 1.wav to 99.wav. */
export function createSourceDirectory(toneSeconds = 1) {
  const tonePath = createTone(toneSeconds);
  const directory = createDirectory();
  for (let nameId = 1; nameId <= 99; nameId += 1) {
    copyFileSync(tonePath, path.join(directory, `${nameId}.wav`));
  }
  return directory;
}

export function readDirectoryContents(directory) {
  return Object.fromEntries(
    readdirSync(directory).map((name) => [name, readFileSync(path.join(directory, name), 'utf8')]),
  );
}

export function readCredit(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'credit.json'), 'utf8'));
}

export function runNpmScript(scriptName, args) {
  return spawnSync('npm', ['run', '--silent', scriptName, '--', ...args], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
}
