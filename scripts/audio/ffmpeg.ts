import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

/** Returns ffmpeg's log, where its analysis filters print their results. */
export async function runFfmpeg(ffmpegArguments: readonly string[]): Promise<string> {
  const { stderr } = await execFileAsync('ffmpeg', [
    ...['-nostdin', '-hide_banner', '-nostats', '-xerror', '-y'],
    ...ffmpegArguments,
  ]);
  return stderr;
}

/** Runs the first audio stream of `sourcePath` through `filters` and returns the log. */
export function analyzeAudio(sourcePath: string, filters: readonly string[]): Promise<string> {
  return runFfmpeg([
    '-i',
    sourcePath,
    '-map',
    '0:a:0',
    '-af',
    filters.join(','),
    '-f',
    'null',
    '-',
  ]);
}
