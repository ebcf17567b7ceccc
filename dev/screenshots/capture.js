import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { renderPdf } from '../browser/chromium.js';
import { listLayoutProblems } from './layoutProblems.js';

const ANIMATION_MS = 250;
const LAYOUT_MS = 150;
const MAX_PAGE_HEIGHT = 2400;

const measureHiddenHeight = (page) =>
  page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      (element) =>
        /auto|scroll/.test(getComputedStyle(element).overflowY) &&
        !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });

/** Returns the functions that save pictures of `page`, one for each of `variants`. */
export function createCapture({ page, browser, outputDirectory, variants }) {
  async function setDisplay({ viewport, colorScheme }) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_MS);
  }

  async function captureVariant(variant, name, isFullHeight) {
    await setDisplay(variant);
    const undoVariant = await variant.apply?.(page);
    const hiddenHeight = isFullHeight ? await measureHiddenHeight(page) : 0;
    const height = Math.min(variant.viewport.height + hiddenHeight, MAX_PAGE_HEIGHT);
    if (undoVariant || hiddenHeight > 0)
      await setDisplay({ ...variant, viewport: { ...variant.viewport, height } });
    await page.screenshot({ path: join(outputDirectory, variant.name, `${name}.png`) });
    for (const problem of await page.evaluate(listLayoutProblems)) {
      console.log(`  ${variant.name}/${name}: ${problem}`);
    }
    await undoVariant?.();
  }

  /**
   * With `isFullHeight`, the picture includes what the user would scroll to. Unless `isLoading`,
   * it waits until no spinner is left.
   */
  async function capture(name, { isFullHeight, isLoading } = {}) {
    const spinner = page.getByLabel('Loading', { exact: true }).filter({ visible: true }).first();
    if (!isLoading) await spinner.waitFor({ state: 'detached' });
    await page.waitForTimeout(ANIMATION_MS);
    for (const variant of variants) await captureVariant(variant, name, isFullHeight);
    await setDisplay(variants[0]);
  }

  /** Waits until the app has shared a PDF, and saves it with a picture of each page. */
  async function capturePdf(name) {
    const handle = await page.waitForFunction(
      () => window.previewAdapters.sharing.sharedItems.pop()?.document,
    );
    const path = join(outputDirectory, 'pdf', name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(`${path}.pdf`, await renderPdf(browser, await handle.jsonValue()));
    execFileSync('pdftoppm', ['-png', '-r', '80', `${path}.pdf`, path]);
  }

  return { capture, capturePdf };
}
