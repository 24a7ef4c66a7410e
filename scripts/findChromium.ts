import which from 'which';

/** Returns `CHROMIUM_PATH` if it is set, and otherwise the `chromium` on `PATH`. */
export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
