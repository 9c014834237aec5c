import { cp, mkdir, readdir, rename, stat, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { NAME_IDS } from '../../src/content/names';
import {
  CREDIT_FILE_NAME,
  getClipFileName,
  getSilenceFileName,
  MAX_TOTAL_BYTES,
  SILENCE_DURATIONS_SECONDS,
} from './assetFormat';
import type { AudioCredit } from './credit';
import { createSilence, InvalidRecordingError, processClip } from './processClip';
import { withTemporaryDirectory } from './temporaryDirectory';

interface BuildOptions {
  /** Holds one file per name, whose file name starts with the name's number. */
  readonly sourceDirectory: string;
  readonly outputDirectory: string;
  readonly credit: AudioCredit;
  /** In name order. When given, a missing file is reported under its file name. */
  readonly expectedFileNames?: readonly string[];
}

/** Returns the defect of the name's recording, or null once its clip is in `buildDirectory`. */
async function buildClip(
  nameId: number,
  sourcePaths: readonly string[],
  buildDirectory: string,
  expectedFileName = `a file starting with ${nameId}`,
): Promise<string | null> {
  const matchingPaths = sourcePaths.filter((file) => parseInt(path.basename(file), 10) === nameId);
  const fileNames = matchingPaths.map((file) => path.basename(file)).join(', ');
  const [sourcePath] = matchingPaths;
  if (sourcePath === undefined) return `name ${nameId}: ${expectedFileName} is missing`;
  if (matchingPaths.length > 1) return `name ${nameId}: several files match (${fileNames})`;

  try {
    await processClip(sourcePath, path.join(buildDirectory, getClipFileName(nameId)));
    return null;
  } catch (error) {
    if (!(error instanceof InvalidRecordingError)) throw error;
    return `name ${nameId}: ${fileNames} ${error.message}`;
  }
}

/** Tries every name before it throws, so that one run reports every defect. */
async function buildClips(options: BuildOptions, buildDirectory: string): Promise<void> {
  const { sourceDirectory, expectedFileNames } = options;
  const sourcePaths = (await readdir(sourceDirectory))
    .sort()
    .map((fileName) => path.resolve(sourceDirectory, fileName));
  const batchSize = availableParallelism();
  const defects: string[] = [];
  for (let start = 0; start < NAME_IDS.length; start += batchSize) {
    const results = await Promise.all(
      NAME_IDS.slice(start, start + batchSize).map((nameId) =>
        buildClip(nameId, sourcePaths, buildDirectory, expectedFileNames?.[nameId - 1]),
      ),
    );
    defects.push(...results.filter((defect) => defect !== null));
  }
  if (defects.length > 0) {
    const summary = `${defects.length} of ${NAME_IDS.length} recordings are unusable:`;
    throw new Error([summary, ...defects].join('\n  '));
  }
}

async function checkTotalSize(directory: string): Promise<void> {
  let totalBytes = 0;
  for (const fileName of await readdir(directory)) {
    totalBytes += (await stat(path.join(directory, fileName))).size;
  }
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new Error(
      `The assets total ${totalBytes} bytes; the limit is ${MAX_TOTAL_BYTES}. Shorten the recordings.`,
    );
  }
}

/** Copies to the target file system first, so that a full disk cannot leave a mix of two voices. */
async function replaceAssets(buildDirectory: string, outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await withTemporaryDirectory(async (stagingDirectory) => {
    await cp(buildDirectory, stagingDirectory, { recursive: true });
    for (const fileName of await readdir(stagingDirectory)) {
      await rename(path.join(stagingDirectory, fileName), path.join(outputDirectory, fileName));
    }
  }, outputDirectory);
}

/** Writes the 99 clips, the silences and the credit, or throws and leaves the output as it was. */
export async function buildAssets(options: BuildOptions): Promise<void> {
  await withTemporaryDirectory(async (buildDirectory) => {
    await buildClips(options, buildDirectory);
    for (const seconds of SILENCE_DURATIONS_SECONDS) {
      await createSilence(seconds, path.join(buildDirectory, getSilenceFileName(seconds)));
    }
    const creditJson = `${JSON.stringify(options.credit, null, 2)}\n`;
    await writeFile(path.join(buildDirectory, CREDIT_FILE_NAME), creditJson);
    await checkTotalSize(buildDirectory);
    await replaceAssets(buildDirectory, options.outputDirectory);
  });
}
