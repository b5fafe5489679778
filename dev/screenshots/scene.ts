import type { Page } from 'playwright-core';
import type { Draft } from '../../src/domain/records';
import type { FakeServices } from '../fakes/fakeServices';

/** The time in every scene, in Asia/Tokyo. */
export const SCENE_TIME = new Date('2027-01-10T09:41:00+09:00');

/** One screen in one state. Each file in scenes/ exports `scenes`. */
export interface Scene {
  name: string;
  /** The signed-in account's records. Without them the scene is signed out. */
  records?: Draft[];
  /** The route to open. The default is Home. */
  path?: string;
  /** Runs in the browser before the app starts, so it cannot use variables of its module. */
  prepare?: (fakes: FakeServices) => unknown;
  /** Brings the screen into its state. `page.evaluate` can use the global `fakes`. */
  act?: (page: Page) => Promise<unknown>;
  /** For a scene that provokes an error which React logs. */
  isErrorExpected?: boolean;
}

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

export const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).last().fill(text);

/** Scrolls the content of the visible screen to its end. */
export async function scrollToEnd(page: Page) {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, 100_000);
}
