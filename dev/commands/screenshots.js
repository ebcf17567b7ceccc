// Usage: npm run screenshots [-- <scenario>...] [--theme dark] [--size 360x640] [--skip-build]
import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { startPreview } from '../browser/preview.js';
import { openPreviewPhone } from '../browser/previewPhone.js';
import { createCapture } from '../screenshots/capture.js';
import { importModules } from './importModules.js';

const { values: options, positionals: names } = parseArgs({
  allowPositionals: true,
  options: {
    theme: { type: 'string', default: 'light' },
    size: { type: 'string', default: '390x844' },
    'skip-build': { type: 'boolean' },
  },
});
const [width, height] = options.size.split('x').map(Number);
const outputDirectory = `screenshots/${options.size}-${options.theme}`;

async function captureScenario(preview, { name, runScenario }) {
  const phones = [];

  async function openPhone({ now } = {}) {
    const phone = await openPreviewPhone(preview, {
      viewport: { width, height },
      colorScheme: options.theme,
      now,
    });
    phones.push(phone);
    return {
      ...phone,
      ...createCapture({ page: phone.page, browser: preview.browser, outputDirectory }),
    };
  }

  try {
    await runScenario({ ...preview.seed, openPhone });
    console.log(`${name}: saved in ${outputDirectory}`);
  } catch (error) {
    const path = `${outputDirectory}/${name}-failure.png`;
    await phones.at(-1)?.page.screenshot({ path });
    console.error(`${name}: failed, see ${path}\n`, error);
    process.exitCode = 1;
  }
  await Promise.all(phones.map((phone) => phone.close()));
}

const scenarios = await importModules('dev/screenshots/scenarios', names);
await mkdir(outputDirectory, { recursive: true });
const preview = await startPreview({ skipsBuild: options['skip-build'] });
for (const scenario of scenarios) await captureScenario(preview, scenario);
await preview.stop();
