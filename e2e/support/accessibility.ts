import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { toastLayer } from './toasts';

async function expectNoFindings(axe: AxeBuilder) {
  const { violations } = await axe
    // No page has frames, so axe needs no second tab to gather results in, nor details of what passed.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(findings, 'accessibility findings').toEqual([]);
}

/** Waits for sheets and fades to come to rest. Spinners never do. */
function settle(page: Page) {
  return page.evaluate(async () => {
    const isPassing = ({ effect, playState }: Animation) =>
      playState === 'running' && effect?.getComputedTiming().endTime !== Infinity;
    let passing;
    while ((passing = document.getAnimations().find(isPassing))) await passing.finished.catch(() => {});
  });
}

function setToastVisibility(page: Page, visibility: 'hidden' | '') {
  return page.locator(toastLayer).evaluateAll((layers, value) => {
    for (const layer of layers) layer.style.visibility = value;
  }, visibility);
}

/** Fails on anything that axe finds against WCAG 2.2 at level AA in the page at rest, with no toast over it. */
export async function expectAccessible(page: Page) {
  await setToastVisibility(page, 'hidden');
  await settle(page);
  await expectNoFindings(new AxeBuilder({ page }));
  await setToastVisibility(page, '');
}

/** The same for the toast on show, which `holdToasts` keeps there. */
export async function expectAccessibleToast(page: Page) {
  await expect(page.locator(toastLayer).getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(page.locator(toastLayer)).toHaveCSS('opacity', '1');
  await expectNoFindings(new AxeBuilder({ page }).include(toastLayer));
}
