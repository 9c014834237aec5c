// Exports the Android and iOS release bundles to dist/release/, then checks their content and size.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import {
  type ExportSummary,
  formatMegabytes,
  getViolations,
  type Platform,
  readExportSummary,
} from './releaseChecks';

const PLATFORMS: readonly Platform[] = ['android', 'ios'];

function exportPlatform(platform: Platform): ExportSummary {
  const outputDirectory = path.join('dist', 'release', platform);
  const options = ['--platform', platform, '--output-dir', outputDirectory, '--source-maps'];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    // Standard output lists every asset; errors go to standard error.
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, APP_VARIANT: 'release', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return readExportSummary(platform, outputDirectory);
}

for (const platform of PLATFORMS) {
  const summary = exportPlatform(platform);
  const bytecodeSize = formatMegabytes(summary.bytecodeBytes);
  const exportSize = formatMegabytes(summary.exportBytes);
  console.log(`${platform}: Hermes bytecode ${bytecodeSize}, whole export ${exportSize}`);

  for (const violation of getViolations(summary)) {
    console.error(violation);
    process.exitCode = 1;
  }
}
