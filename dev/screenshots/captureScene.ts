import type { Browser } from 'playwright-core';
import { auditPage } from './auditPage';
import { SCENE_TIME, type Scene } from './scene';

export const devices = {
  phone: { width: 390, height: 844, top: 47, bottom: 34, fontSize: 'standard' },
  small: { width: 320, height: 568, top: 20, bottom: 0, fontSize: 'standard' },
  tablet: { width: 820, height: 1180, top: 24, bottom: 20, fontSize: 'standard' },
  'large-text': { width: 390, height: 844, top: 47, bottom: 34, fontSize: 'extraLarge' },
};

type Device = (typeof devices)[keyof typeof devices];

const SETTLE_MS = 500;
const ACTION_TIMEOUT_MS = 30_000;

/** Saves the scene's screenshot and returns its faults. */
export async function captureScene(
  browser: Browser,
  url: string,
  scene: Scene,
  device: Device,
  outputFile: string,
) {
  const { width, height, top, bottom, fontSize } = device;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
  });
  const errors: string[] = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => errors.push(`page error: ${error.message}`));
  page.on(
    'console',
    (message) =>
      message.type() === 'error' && errors.push(`console: ${message.text().slice(0, 400)}`),
  );

  // A development export opens Metro's sockets.
  await page.routeWebSocket(/./, () => undefined);

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
  await page.clock.setSystemTime(SCENE_TIME);
  // tsx wraps named functions in `__name`, which the serialized functions then need in the page.
  await page.addInitScript(
    `globalThis.__name = (target) => target;
     globalThis.screenshotScene = { ...${JSON.stringify({ records: scene.records, fontSize })}, prepare: ${scene.prepare} };`,
  );

  try {
    await page.goto(url + (scene.path ?? '/'));
    await page.getByRole('heading').first().waitFor();
    await page.waitForTimeout(SETTLE_MS);
    await scene.act?.(page);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: outputFile });
    return [...(scene.isErrorExpected ? [] : errors), ...(await auditPage(page))];
  } catch (error) {
    await page.screenshot({ path: outputFile });
    return [...errors, String(error)];
  } finally {
    await page.close();
  }
}
