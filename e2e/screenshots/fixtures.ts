import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { getMaxFontScale, MAX_FONT_SCALE } from '@/constants/fontScale';
import * as en from '@/locales/en';
import * as fr from '@/locales/fr';

import { test as endToEndTest } from '../support/fixtures';
import { writeContactSheets } from './contactSheets';
import { waitForSettledLayout } from './settledLayout';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const NARROW_VIEWPORT = { width: 320, height: 640 };
/** The status bar and the home indicator of a phone. */
const SAFE_AREA_INSETS = { top: 44, bottom: 20 };
const HIDE_REFRESH_INDICATOR_STYLE = '.__expo_fast_refresh { display: none !important; }';
const TITLE_FONT_SIZES = [28, 32, 38, 52];

/**
 * Browsers have no system text size, so this enlarges text as far as a phone would. Icons, drawings
 * and initials keep their size; titles and the labels of tabs grow less. The preview
 * reports the root font size as `fontScale`. Only `adjustsFontSizeToFit` is not reproduced.
 */
const LARGE_TEXT_STYLE = `
  html { font-size: ${MAX_FONT_SCALE * 100}%; }
  [dir='auto']:where(:not(input, textarea)) { zoom: ${MAX_FONT_SCALE}; }
  input, textarea, select { font-size: 1rem !important; }
  ${TITLE_FONT_SIZES.map((size) => `[dir='auto'][style*='font-size: ${size}px'] { zoom: ${getMaxFontScale(size)}; }`).join('\n')}
  [role='tab']:not(:has(> [dir] + [dir])) [dir='auto'] { zoom: 1.3; }
  [role='tab'] > [style*='material'] + [dir='auto'] { zoom: 1.2; }
  [dir='auto']:is([style*='material'], [role='img'] *, [aria-hidden] > *) { zoom: 1; }`;

type Namespace = keyof typeof en;

interface ScreenshotFixtures {
  /** Translates into the project's language. Keys start with their namespace: `cart:title`. */
  t: TFunction<[Namespace, ...Namespace[]]>;
  /** Checks the page with axe and saves it. French is also saved 320 wide, English at 200% text. */
  capture: (page: Page, name: string) => Promise<void>;
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

async function dispatchResize(page: Page): Promise<void> {
  await page.evaluate(() => visualViewport?.dispatchEvent(new Event('resize')));
}

/** Runs in the page, so that a loading state lasts for as long as its request is held. */
function disableRequestTimeouts(): void {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { value: 0, writable: true });
}

export const test = endToEndTest.extend<ScreenshotFixtures>({
  openApp: async ({ openApp }, provideFixture, { project }) => {
    const locale = project.name === 'fr' ? 'fr-FR' : 'en-GB';
    await provideFixture(async (options) => {
      const page = await openApp({ locale, ...options });
      await page.addInitScript(disableRequestTimeouts);
      await page.evaluate(disableRequestTimeouts);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      return page;
    });
  },

  t: async ({ browserName: _browserName }, provideFixture, { project }) => {
    const i18n = createInstance();
    await i18n.init({
      resources: { en, fr },
      lng: project.name,
      interpolation: { escapeValue: false },
    });
    await provideFixture(i18n.t);
  },

  capture: async ({ browserName: _browserName }, provideFixture, { project, title }) => {
    const pathsByVariant = new Map<string, string[]>();

    async function savePicture(page: Page, variant: string, name: string): Promise<void> {
      const picturePath = path.join(OUTPUT_DIRECTORY, variant, `${name}.png`);
      await waitForSettledLayout(page);
      await page.screenshot({ style: HIDE_REFRESH_INDICATOR_STYLE, path: picturePath });
      pathsByVariant.set(variant, [...(pathsByVariant.get(variant) ?? []), picturePath]);
    }

    await provideFixture(async (page, name) => {
      await savePicture(page, project.name, name);

      if (project.name === 'fr') {
        const viewport = page.viewportSize();
        await page.setViewportSize(NARROW_VIEWPORT);
        await savePicture(page, 'fr-320', name);
        await page.setViewportSize(viewport ?? NARROW_VIEWPORT);
      } else {
        const style = await page.addStyleTag({ content: LARGE_TEXT_STYLE });
        await dispatchResize(page);
        await savePicture(page, 'en-large-text', name);
        await style.evaluate((element) => element.parentNode?.removeChild(element));
        await dispatchResize(page);
      }

      // Last, because it is slow and a toast would end before its pictures.
      expect.soft(await listSeriousViolations(page), `axe findings on ${name}`).toEqual([]);
    });

    for (const [variant, paths] of pathsByVariant) {
      const sheetName = `${title.replaceAll(/\W+/g, '-')}-${variant}`;
      await writeContactSheets(paths, path.join(OUTPUT_DIRECTORY, 'sheets', sheetName));
    }
  },
});
