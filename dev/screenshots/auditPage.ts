import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { sizes } from '../../src/constants/theme';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'label',
  'image-alt',
  'role-img-alt',
];
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';

async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  return page.evaluate(async (rules) => {
    const { axe: pageAxe } = globalThis as unknown as { axe: typeof axe };
    const { violations } = await pageAxe.run({ runOnly: rules, iframes: false });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.any[0]?.message ?? ''}`),
    );
  }, AXE_RULES);
}

const findControlFaults = (page: Page) =>
  page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        const { width, height, left, right } = control.getBoundingClientRect();
        if (width === 0 || control.closest('[aria-hidden=true]')) return [];
        const name = control.getAttribute('aria-label') ?? control.textContent;
        if (Math.round(Math.min(width, height)) < minSize)
          return [`target-size: ${name} is ${width}x${height}`];
        return left < -1 || right > innerWidth + 1 ? [`off-screen: ${name}`] : [];
      }),
    sizes.touchTarget,
  );

/** Returns the page's unlabeled controls, contrast failures, and small or off-screen targets. */
export const auditPage = async (page: Page) => [
  ...(await findAxeViolations(page)),
  ...(await findControlFaults(page)),
];
