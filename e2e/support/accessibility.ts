import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MINIMUM_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'slider'];
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'link-name',
  'label',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-tab-name',
];

/** Runs in the page. React Native for Web makes every pressable focusable, with or without a role. */
function findControlViolations({
  roles,
  minimumSize,
}: {
  roles: string[];
  minimumSize: number;
}): string[] {
  const selector = [...roles.map((role) => `[role="${role}"]`), 'input', '[tabindex="0"]'].join(
    ',',
  );
  return [...document.querySelectorAll<HTMLElement>(selector)].flatMap((element) => {
    if (
      !element.checkVisibility() ||
      element.closest('[aria-hidden="true"], [data-testid="dev-bar"]')
    )
      return [];
    // WCAG exempts a link inside a sentence from the size rule.
    if (getComputedStyle(element).display === 'inline') return [];
    const name = element.ariaLabel ?? element.innerText;
    if (!element.role && element.tagName === 'DIV') return [`"${name}" has no role`];
    const { offsetWidth: width, offsetHeight: height } = element;
    return Math.min(width, height) < minimumSize ? [`"${name}" is ${width}×${height}`] : [];
  });
}

/** Lists the rendered controls that lack a role, a label or 44 points, and text below 4.5:1. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .withRules(AXE_RULES)
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
    ),
    ...(await page.evaluate(findControlViolations, {
      roles: CONTROL_ROLES,
      minimumSize: MINIMUM_TARGET_SIZE,
    })),
  ];
}
