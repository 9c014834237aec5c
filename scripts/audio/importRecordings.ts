import { buildAssets } from './buildAssets';
import { COMMONS_FILE_NAMES } from './commonsFileNames';
import { COMMONS_CREDIT } from './credit';
import { downloadRecordings } from './downloadRecordings';
import type { ImportOptions } from './importOptions';
import { withTemporaryDirectory } from './temporaryDirectory';

interface DownloadSettings {
  readonly requestIntervalMs: number;
  readonly logProgress: (message: string) => void;
}

export async function importRecordings(
  options: ImportOptions,
  downloadSettings: DownloadSettings,
): Promise<void> {
  if (options.source === 'directory') return buildAssets(options);

  const { baseUrl, contact, outputDirectory } = options;
  await withTemporaryDirectory(async (sourceDirectory) => {
    await downloadRecordings({
      ...downloadSettings,
      baseUrl,
      contact,
      fileNames: COMMONS_FILE_NAMES,
      outputDirectory: sourceDirectory,
    });
    await buildAssets({
      sourceDirectory,
      outputDirectory,
      credit: COMMONS_CREDIT,
      expectedFileNames: COMMONS_FILE_NAMES,
    });
  });
}
