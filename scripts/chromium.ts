import which from 'which';

/** The system's Chromium: `CHROMIUM_PATH` when set, otherwise `chromium` on the PATH. */
export function getChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
