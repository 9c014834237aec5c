import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_ANDROID_BYTECODE_BYTES = 5 * BYTES_PER_MEGABYTE;
const MAX_EXPORT_BYTES = 9 * BYTES_PER_MEGABYTE;

// Expo writes source map paths relative to the project root, with a leading slash.
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;

export type Platform = 'android' | 'ios';

export interface ExportSummary {
  readonly platform: Platform;
  readonly bytecodeBytes: number;
  /** Bytecode and assets. Source maps are not shipped, so they are not counted. */
  readonly exportBytes: number;
  readonly sources: readonly string[];
}

function getTotalBytes(filePaths: readonly string[]): number {
  return filePaths.reduce((total, filePath) => total + statSync(filePath).size, 0);
}

function readSources(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources.map((source) => source.replaceAll('\\', '/'));
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

export function readExportSummary(platform: Platform, outputDirectory: string): ExportSummary {
  const filePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(outputDirectory, relativePath))
    .filter((filePath) => statSync(filePath).isFile());

  return {
    platform,
    bytecodeBytes: getTotalBytes(filePaths.filter((filePath) => filePath.endsWith('.hbc'))),
    exportBytes: getTotalBytes(filePaths.filter((filePath) => !filePath.endsWith('.map'))),
    sources: filePaths.filter((filePath) => filePath.endsWith('.map')).flatMap(readSources),
  };
}

/** One message for each reason why the export must not be released. */
export function getViolations(summary: ExportSummary): string[] {
  const { platform, bytecodeBytes, exportBytes, sources } = summary;
  const violations = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}`);

  // Without these two checks, a change in Expo's output format would make the others pass silently.
  if (!sources.includes(ENTRY_SOURCE)) violations.push(`no source map lists ${ENTRY_SOURCE}`);
  if (bytecodeBytes === 0) violations.push('the export has no Hermes bytecode');

  if (platform === 'android' && bytecodeBytes > MAX_ANDROID_BYTECODE_BYTES) {
    violations.push(`the bytecode exceeds ${formatMegabytes(MAX_ANDROID_BYTECODE_BYTES)}`);
  }
  if (exportBytes > MAX_EXPORT_BYTES) {
    violations.push(`the export exceeds ${formatMegabytes(MAX_EXPORT_BYTES)}`);
  }
  return violations.map((violation) => `${platform}: ${violation}`);
}
