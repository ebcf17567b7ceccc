// A variant changes how the open screen is shown. `apply(page)` returns the function that undoes it.
const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };

const LONG_NAMES = {
  'Gemma Whitlock': 'Gemma-Alexandria Featherstonehaugh-Wojciechowska',
  'Marcus Delgado': 'Marcus Maximiliano Delgado de la Santísima Trinidad',
  Haulage: 'International Temperature-Controlled Haulage and Warehousing',
  Freight: 'Transcontinental Refrigerated Freight and Intermodal',
  Transport: 'Consolidated Transportation and Brokerage Services',
  Rugby: 'Daventry International Rail Freight Terminal, Gate 14',
  Dallas: 'Dallas–Fort Worth Intermodal Logistics Center, Dock 114',
  'KX73 HVD': 'KX73 HVD UNIT 104482',
  'R48 2217': 'R48 2217 UNIT 104482',
};

// Icons, the tab bar and header titles do not follow a phone's text size. The browser ignores
// `maxFontSizeMultiplier`, so the second rule repeats AppText's limit for the display variant.
const LARGE_TEXT_CSS = `
  [dir=auto]:not([style*=ionicons], [role=tablist] *, [aria-level="1"]) { zoom: 2 }
  [dir=auto][style*="font-size: 36px"] { zoom: 1.4 !important }`;

async function applyLargeText(page) {
  const style = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await page.evaluate(() => window.setPreviewFontScale(2));
  return async () => {
    await style.evaluate((element) => element.remove());
    await page.evaluate(() => window.setPreviewFontScale(1));
  };
}

async function applyLongNames(page) {
  const originalTexts = await page.evaluateHandle((longNames) => {
    const pattern = new RegExp(`\\b(${Object.keys(longNames).join('|')})\\b`, 'g');
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const texts = new Map();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.data.search(pattern) === -1) continue;
      texts.set(node, node.data);
      node.data = node.data.replace(pattern, (name) => longNames[name]);
    }
    return texts;
  }, LONG_NAMES);
  return () =>
    originalTexts.evaluate((texts) => texts.forEach((data, node) => Object.assign(node, { data })));
}

export const DEFAULT_VARIANT = {
  name: 'default',
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
};

export const VARIANTS = [
  DEFAULT_VARIANT,
  { name: 'large-light', viewport: LARGE_PHONE, colorScheme: 'light' },
  { name: 'large-dark', viewport: LARGE_PHONE, colorScheme: 'dark' },
  { name: 'small-dark', viewport: SMALL_PHONE, colorScheme: 'dark' },
  { name: 'small-light', viewport: SMALL_PHONE, colorScheme: 'light' },
  { name: 'long-names', viewport: SMALL_PHONE, colorScheme: 'light', apply: applyLongNames },
  { name: 'large-text', viewport: SMALL_PHONE, colorScheme: 'light', apply: applyLargeText },
];
