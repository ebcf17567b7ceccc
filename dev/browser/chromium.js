import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-quic'] });
}

/** Prints the result of `renderDocument`, and returns the PDF's bytes. */
export async function renderPdf(browser, { html }) {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true });
  await page.close();
  return pdf;
}

/** Prints the result of `renderDocument`, and returns the text of the PDF. */
export async function readPdfText(document) {
  const browser = await launchChromium();
  try {
    const input = await renderPdf(browser, document);
    return execFileSync('pdftotext', ['-layout', '-', '-'], { input, encoding: 'utf8' });
  } finally {
    await browser.close();
  }
}
