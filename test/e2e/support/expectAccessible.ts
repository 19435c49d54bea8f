import { expect } from '@playwright/test';
import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

/** Runs in the page. */
async function listSeriousViolations(options) {
  const { violations } = await globalThis.axe.run({ resultTypes: ['violations'], ...options });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Runs in the page. */
function listSmallTargets([selector, minSize]) {
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility())
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
    .map((control) => control.ariaLabel ?? control.textContent);
}

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The page reports a changed media query with its next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Checks target sizes and all axe rules in the dark scheme, and contrast in the light one too. */
export async function expectAccessible(page, stateName) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);

  const smallTargets = await page.evaluate(listSmallTargets, [CONTROL_SELECTOR, MIN_TARGET_SIZE]);
  const dark = await page.evaluate(listSeriousViolations);
  await setColorScheme(page, 'light');
  const light = await page.evaluate(listSeriousViolations, { runOnly: ['color-contrast'] });
  await setColorScheme(page, 'dark');

  expect
    .soft({ smallTargets, dark, light }, stateName)
    .toEqual({ smallTargets: [], dark: [], light: [] });
}
