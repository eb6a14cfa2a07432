import { readFileSync } from 'node:fs';
import { packagePath } from '../../src/server/paths.ts';

const AXE = readFileSync(packagePath('node_modules/axe-core/axe.min.js'), 'utf8');
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** What axe finds against WCAG 2.2 AA, or against the given rules alone. */
export async function findViolations(page, rules = undefined) {
  // Loading axe, and reporting on all that passed, each take longer than the check itself.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  return page.evaluate(
    async (runOnly) => {
      const { violations } = await window.axe.run(
        { exclude: '.ion-page-hidden' },
        { runOnly, resultTypes: ['violations'], selectors: false, elementRef: true, preload: false },
      );
      // WCAG exempts map pins from its target size, since they must lie where their places are, even under a button.
      const isExempt = (id, element) => id === 'target-size' && element.closest('.map-marker');
      return violations.flatMap(({ id, nodes }) =>
        nodes.filter(({ element }) => !isExempt(id, element)).map(({ html }) => `${id} ${html}`),
      );
    },
    rules ? { type: 'rule', values: rules } : { type: 'tag', values: WCAG_22_AA },
  );
}
