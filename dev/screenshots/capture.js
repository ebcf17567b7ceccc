import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { renderPdf } from '../browser/chromium.js';

const ANIMATION_MS = 400;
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

/** Returns the functions that save pictures of `page` into `outputDirectory`. */
export function createCapture({ page, browser, outputDirectory }) {
  /** With `isFullHeight`, the picture includes what the user would scroll to. */
  async function capture(name, { isFullHeight } = {}) {
    const viewport = page.viewportSize();
    await page
      .getByLabel('Loading', { exact: true })
      .filter({ visible: true })
      .first()
      .waitFor({ state: 'detached' });
    await page.waitForTimeout(ANIMATION_MS);
    if (isFullHeight) {
      const height = Math.min(viewport.height + (await measureHiddenHeight(page)), MAX_PAGE_HEIGHT);
      await page.setViewportSize({ ...viewport, height });
      await page.waitForTimeout(ANIMATION_MS);
    }
    await page.screenshot({ path: join(outputDirectory, `${name}.png`) });
    await page.setViewportSize(viewport);
  }

  /** Waits until the app has shared a PDF, and saves it with a picture of each page. */
  async function capturePdf(name) {
    const handle = await page.waitForFunction(
      () => window.previewAdapters.sharing.sharedItems.pop()?.document,
    );
    const path = join(outputDirectory, name);
    await writeFile(`${path}.pdf`, await renderPdf(browser, await handle.jsonValue()));
    execFileSync('pdftoppm', ['-png', '-r', '80', `${path}.pdf`, path]);
  }

  return { capture, capturePdf };
}
