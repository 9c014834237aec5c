import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { version } from '../../package.json';

export const COMMONS_BASE_URL = 'https://upload.wikimedia.org/wikipedia/commons';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_ATTEMPT_COUNT = 5;
const DEFAULT_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 600_000;

interface DownloadOptions {
  readonly baseUrl: string;
  /** The operator's email address or URL, which Wikimedia's User-Agent policy requires. */
  readonly contact: string;
  readonly fileNames: readonly string[];
  readonly outputDirectory: string;
  readonly requestIntervalMs: number;
  readonly logProgress: (message: string) => void;
}

/** MediaWiki stores a file under the first one and two hex digits of the MD5 of its name. */
function getFileUrl(baseUrl: string, fileName: string): string {
  const hash = createHash('md5').update(fileName).digest('hex');
  return `${baseUrl.replace(/\/$/, '')}/${hash.slice(0, 1)}/${hash.slice(0, 2)}/${fileName}`;
}

/** Retry-After holds either a number of seconds or an HTTP date. */
function getRetryDelayMs(response: Response): number {
  const header = response.headers.get('retry-after') ?? '';
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? DEFAULT_RETRY_DELAY_MS : Math.max(delayMs, 0);
}

/** Returns null for a file that the server does not have. */
async function fetchFile(url: string, options: DownloadOptions): Promise<Uint8Array | null> {
  const userAgent = `IhsaAudioImportBot/${version} (${options.contact}) Node.js/${process.versions.node}`;
  for (let attemptCount = 1; ; attemptCount += 1) {
    const response = await fetch(url, {
      headers: { 'User-Agent': userAgent },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = new Uint8Array(await response.arrayBuffer());
    if (response.ok) return body;
    if (response.status === 404) return null;
    if (response.status !== 429) throw new Error(`HTTP ${response.status}`);

    const delayMs = Math.max(getRetryDelayMs(response), options.requestIntervalMs);
    const delaySeconds = Math.ceil(delayMs / 1000);
    if (attemptCount === MAX_ATTEMPT_COUNT || delayMs > MAX_RETRY_DELAY_MS) {
      throw new Error(`HTTP 429 on attempt ${attemptCount}; retry after ${delaySeconds} s`);
    }
    options.logProgress(`HTTP 429: retrying in ${delaySeconds} s`);
    await sleep(delayMs);
  }
}

/**
 * Downloads one file at a time, within Wikimedia's robot policy. A file that the server lacks is
 * skipped, so that the build reports it with the other defects. Any other failure ends the run,
 * because further requests to a server that refuses them risk a block.
 */
export async function downloadRecordings(options: DownloadOptions): Promise<void> {
  for (const [index, fileName] of options.fileNames.entries()) {
    if (index > 0) await sleep(options.requestIntervalMs);
    const url = getFileUrl(options.baseUrl, fileName);
    const body = await fetchFile(url, options).catch((cause: unknown) => {
      throw new Error(`Cannot download ${url}`, { cause });
    });
    if (body !== null) await writeFile(path.join(options.outputDirectory, fileName), body);
    options.logProgress(`${fileName}: ${body === null ? 'not found (HTTP 404)' : 'downloaded'}`);
  }
}
