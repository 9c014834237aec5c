import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `callback` with a new directory, and deletes the directory however the call ends. */
export async function withTemporaryDirectory(
  callback: (directory: string) => Promise<void>,
  parentDirectory: string = tmpdir(),
): Promise<void> {
  const directory = await mkdtemp(path.join(parentDirectory, '.ihsa-audio-'));
  try {
    await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
