import axe from 'axe-core';

const MIN_TARGET_SIZE = 48;
const REPORTED_IMPACTS = ['serious', 'critical'];

/** Rules about keyboard focus in a browser, which a phone does not share. */
const DISABLED_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

/** Screens below the top of the stack, and stand-ins for system sheets. */
const EXCLUDED_SELECTOR = '[aria-hidden="true"], [inert], .system-sheet';

const TARGET_SELECTOR = [
  'input',
  'textarea',
  'button',
  'a[href]',
  ...['button', 'checkbox', 'link', 'menuitem', 'radio', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
].join(', ');

async function listAxeFindings(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(
    ([context, options]) => window.axe.run(context, options),
    [
      {exclude: ['.system-sheet']},
      {
        iframes: false,
        resultTypes: ['violations'],
        rules: Object.fromEntries(
          DISABLED_RULES.map(ruleId => [ruleId, {enabled: false}]),
        ),
      },
    ],
  );
  return violations
    .filter(({impact}) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(({failureSummary, html}) =>
        `${id}: ${failureSummary} ${html}`.replace(/\s+/g, ' '),
      ),
    );
}

async function listSmallTargets(page) {
  const targets = await page.locator(TARGET_SELECTOR).evaluateAll(
    (elements, excludedSelector) =>
      elements
        .filter(element => !element.closest(excludedSelector))
        .filter(element => element.checkVisibility({opacityProperty: true}))
        .map(element => ({
          name: element.ariaLabel ?? element.textContent,
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    EXCLUDED_SELECTOR,
  );
  return targets
    .filter(({width, height}) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(
      ({name, width, height}) => `touch target "${name}" is ${width}x${height}`,
    );
}

/** Resolves to a description of each accessibility defect on the page. */
export async function auditAccessibility(page) {
  return [...(await listAxeFindings(page)), ...(await listSmallTargets(page))];
}
