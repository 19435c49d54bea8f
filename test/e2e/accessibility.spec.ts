import axe from 'axe-core';

import { expect, test } from './support/fixtures';
import { prepareScreenTour, visitScreen } from './support/screenTour';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab']
  .map((role) => `[role=${role}]:visible`)
  .join();

async function listSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    );
}

test('accessibility: no screen has a serious axe finding or a target under 44 dp', async ({
  backend,
  openApp,
  startPanel,
}) => {
  test.setTimeout(900_000);
  const { owner, storage, routes } = await prepareScreenTour({ backend, startPanel });
  const memberPage = await openApp(owner, { storage });
  const visitorPage = await openApp();

  for (const { path, pattern, isVisitorRoute } of routes) {
    const page = isVisitorRoute ? visitorPage : memberPage;
    await visitScreen(page, path);
    expect.soft(await listSmallTargets(page), pattern).toEqual([]);

    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      expect.soft(await listSeriousViolations(page), `${pattern}, ${colorScheme}`).toEqual([]);
    }
  }
});
