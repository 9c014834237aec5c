import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { ASSET_DIRECTORY } from './assetFormat';
import { type AudioCredit, createHumanCredit } from './credit';
import { COMMONS_BASE_URL } from './downloadRecordings';

export type ImportOptions = { readonly outputDirectory: string } & (
  | { readonly source: 'commons'; readonly baseUrl: string; readonly contact: string }
  | { readonly source: 'directory'; readonly sourceDirectory: string; readonly credit: AudioCredit }
);

const httpUrlSchema = v.pipe(v.string(), v.url(), v.regex(/^https?:\/\/[!-~]+$/));
const contactSchema = v.union([v.pipe(v.string(), v.email()), httpUrlSchema]);

export function parseImportOptions(args: string[]): ImportOptions {
  const { values } = parseArgs({
    args,
    options: {
      contact: { type: 'string' },
      'base-url': { type: 'string' },
      'source-directory': { type: 'string' },
      credit: { type: 'string' },
      'license-url': { type: 'string' },
      'output-directory': { type: 'string', default: ASSET_DIRECTORY },
    },
  });
  const {
    contact,
    credit,
    'base-url': baseUrl,
    'license-url': licenseUrl,
    'source-directory': sourceDirectory,
    'output-directory': outputDirectory,
  } = values;

  if (sourceDirectory === undefined) {
    if (credit !== undefined || licenseUrl !== undefined) {
      throw new Error('--credit and --license-url require --source-directory.');
    }
    if (!v.is(contactSchema, contact)) {
      throw new Error(
        '--contact must be your email address or URL: Wikimedia requires one in the User-Agent.',
      );
    }
    return { source: 'commons', baseUrl: baseUrl ?? COMMONS_BASE_URL, contact, outputDirectory };
  }

  if (contact !== undefined || baseUrl !== undefined) {
    throw new Error('--contact and --base-url cannot be combined with --source-directory.');
  }
  if (!credit?.trim()) {
    throw new Error('--source-directory requires --credit, the French text that About displays.');
  }
  if (licenseUrl !== undefined && !v.is(httpUrlSchema, licenseUrl)) {
    throw new Error(`--license-url must be an http or https URL; received "${licenseUrl}".`);
  }
  return {
    source: 'directory',
    sourceDirectory,
    credit: createHumanCredit(credit.trim(), licenseUrl ?? null),
    outputDirectory,
  };
}
