import { parseImportOptions } from './importOptions';
import { importRecordings } from './importRecordings';
import { runCommand } from './runCommand';

/** One short file a second is far below Wikimedia's limits of 2 connections and 25 Mbit/s. */
const REQUEST_INTERVAL_MS = 1000;

runCommand(async () => {
  const options = parseImportOptions(process.argv.slice(2));
  await importRecordings(options, {
    requestIntervalMs: REQUEST_INTERVAL_MS,
    logProgress: console.log,
  });
  console.log(`Wrote the human recordings and their credit to ${options.outputDirectory}`);
});
