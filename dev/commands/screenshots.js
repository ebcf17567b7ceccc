// Usage: npm run screenshots [-- <scenario>...] [--variants all|<name>,...] [--skip-build]
// Prints the layout problems that it finds. dev/screenshots/variants.js lists the variants.
import { parseArgs } from 'node:util';
import { startPreview } from '../browser/preview.js';
import { openPreviewPhone } from '../browser/previewPhone.js';
import { createCapture } from '../screenshots/capture.js';
import { DEFAULT_VARIANT, VARIANTS } from '../screenshots/variants.js';
import { importModules } from './importModules.js';

const OUTPUT_DIRECTORY = 'screenshots';

const { values: options, positionals: names } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: DEFAULT_VARIANT.name },
    'skip-build': { type: 'boolean' },
  },
});
const variants = VARIANTS.filter(
  ({ name }) => options.variants === 'all' || options.variants.split(',').includes(name),
);
if (variants.length === 0) throw new Error(`--variants "${options.variants}" names no variant.`);

async function captureScenario(preview, { name, runScenario }) {
  const phones = [];

  async function openPhone({ now } = {}) {
    const phone = await openPreviewPhone(preview, { ...variants[0], now });
    phones.push(phone);
    const { browser } = preview;
    return {
      ...phone,
      ...createCapture({ page: phone.page, browser, outputDirectory: OUTPUT_DIRECTORY, variants }),
    };
  }

  try {
    await runScenario({ ...preview.seed, openPhone });
    console.log(`${name}: saved in ${OUTPUT_DIRECTORY}/`);
  } catch (error) {
    const path = `${OUTPUT_DIRECTORY}/${name}-failure.png`;
    await phones.at(-1)?.page.screenshot({ path });
    console.error(`${name}: failed, see ${path}\n`, error);
    process.exitCode = 1;
  }
  await Promise.all(phones.map((phone) => phone.close()));
}

const scenarios = await importModules('dev/screenshots/scenarios', names);
const preview = await startPreview({ skipsBuild: options['skip-build'] });
for (const scenario of scenarios) await captureScenario(preview, scenario);
await preview.stop();
