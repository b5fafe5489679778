import { chromium } from 'playwright-core';
import which from 'which';

/** Starts the Chromium at `CHROMIUM_PATH`, or the first one on `PATH`. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return chromium.launch({ executablePath });
}
