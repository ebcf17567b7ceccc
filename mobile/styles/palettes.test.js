import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PALETTES, TONES } from './palettes.js';

// Relative luminance and contrast as WCAG 2 defines them.
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['text', ...TONES].flatMap((name) => [
    [name, 'page'],
    [name, 'card'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Surface`],
    ['text', `${tone}Surface`],
    ['onSolid', tone],
  ]),
  ...['onBrand', 'onBrandMuted', 'accent'].map((name) => [name, 'brand']),
];

for (const [scheme, colors] of Object.entries(PALETTES)) {
  test(`all text of the ${scheme} theme has a contrast of 4.5`, () => {
    const weakPairs = TEXT_PAIRS.filter(
      ([text, surface]) => getContrast(colors[text], colors[surface]) < 4.5,
    );
    assert.deepEqual(weakPairs, []);
  });
}
