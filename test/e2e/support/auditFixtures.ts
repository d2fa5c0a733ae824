import axe from 'axe-core';

import { i18n } from '../../../src/presentation/i18n/i18n';
import { NAMESPACES } from '../../../src/presentation/i18n/namespaces';
import { getButton, getField, getVisibleText } from './actions';
import { expect, test as baseTest } from './chatFixtures';

const KEY_PREFIXES = Object.entries(NAMESPACES).flatMap(([name, { sk }]) => [
  name,
  ...Object.keys(sk),
]);

// For a missing message, i18next renders its key: a dotted path or one camelCase word.
const UNTRANSLATED_PATTERNS = [
  new RegExp(`(^|\\s)(${KEY_PREFIXES.join('|')})[.:][A-Za-z]`),
  /^[a-z]{2,}([A-Z][a-z]+)+$/,
  /\{\{|\bundefined\b|\bNaN\b/,
];

const findUntranslatedTexts = async page => {
  const texts = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...['aria-label', 'placeholder', 'alt'].flatMap(attribute =>
      [...document.querySelectorAll(`[${attribute}]`)].map(element =>
        element.getAttribute(attribute),
      ),
    ),
  ]);
  return texts.filter(text =>
    UNTRANSLATED_PATTERNS.some(pattern => pattern.test(text)),
  );
};

const findSeriousViolations = async page => {
  // A dialog that is still fading in has a lower contrast.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ effect, playState }) =>
          playState !== 'running' || effect.getTiming().iterations === Infinity,
      ),
  );
  const violations = await page.evaluate(
    async () =>
      (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
};

/** Drives the app by translation keys, so that one test serves both languages. */
const createAppDriver = (page, t) => {
  const pressButton = (key, values) => getButton(page, t(key, values)).click();
  const fillField = (key, text) => getField(page, t(key)).fill(text);
  return {
    pressButton,
    fillField,
    pressFirstButton: key =>
      page
        .getByRole('button', { name: t(key) })
        .first()
        .click(),
    /** For a control whose name also holds its current value. */
    pressControl: (role, key) =>
      page.getByRole(role, { name: new RegExp(`^${t(key)}`) }).click(),
    closeDialog: async () => {
      await getButton(page.getByRole('dialog'), t('actions.close')).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    signIn: async member => {
      await page.goto('/sign-in');
      await fillField('auth:email', member.email);
      await fillField('auth:password', member.password);
      await pressButton('actions.signIn');
      await expect(getField(page, t('auth:email'))).toBeHidden();
    },
    /** Waits for `content`, a translation key or a locator, and audits the page. */
    auditPage: async content => {
      const locator =
        typeof content === 'string'
          ? getVisibleText(page, t(content))
          : content;
      await expect(locator.first()).toBeVisible();
      const faults = [
        ...(await findSeriousViolations(page)),
        ...(await findUntranslatedTexts(page)),
      ];
      expect.soft(faults, `Page with ${content}`).toEqual([]);
    },
  };
};

export const test = baseTest.extend({
  language: ['sk', { option: true }],
  app: async ({ page, language }, provide) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.addInitScript(axe.source);
    await page.addInitScript(
      settings => localStorage.setItem('tumas.settings', settings),
      JSON.stringify({
        version: 1,
        state: { language, isWelcomeDismissed: false },
      }),
    );
    await provide(createAppDriver(page, i18n.getFixedT(language)));
  },
});
