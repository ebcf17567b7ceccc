import { formatPhotoStamp } from '@haulworthy/domain';
import { html } from './html.js';
import { PAGE_MARGIN_PT, REGION_PAPER_SIZES } from './paper.js';

const STYLES = html`<style>
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
  }
  body {
    margin: 0;
    font:
      10pt/1.35 Helvetica,
      Arial,
      sans-serif;
    color: #1b1b33;
    overflow-wrap: break-word;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 12pt;
    border-bottom: 2pt solid #1b1b33;
    margin-bottom: 10pt;
    padding-bottom: 4pt;
  }
  h1 {
    margin: 0;
    font-size: 17pt;
  }
  h2 {
    margin: 14pt 0 5pt;
    font-size: 12pt;
    break-after: avoid;
  }
  h3 {
    margin: 8pt 0 4pt;
    font-size: 10.5pt;
    break-after: avoid;
  }
  p {
    margin: 4pt 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 3pt 5pt;
    border: 0.5pt solid #b8c0cc;
    text-align: left;
    vertical-align: top;
  }
  th {
    background: #f4f6f9;
  }
  tr,
  figure,
  .unbroken {
    break-inside: avoid;
  }
  figure {
    display: inline-block;
    width: 48%;
    margin: 6pt 1% 0 0;
    vertical-align: top;
  }
  figure img {
    max-width: 100%;
    max-height: 190pt;
  }
  figcaption,
  .muted {
    font-size: 8.5pt;
    color: #4f5d6e;
  }
  .facts th {
    width: 30%;
  }
  .number {
    text-align: right;
    white-space: nowrap;
  }
  .danger {
    color: #b71c1c;
    font-weight: bold;
  }
  .new-page {
    break-before: page;
  }
</style>`;

export const renderHeader = (title) =>
  html`<header>
    <h1>${title}</h1>
    <span class="muted">Haulworthy</span>
  </header>`;

/** Returns `{ html, paperSize }` for the printer. `body` is the result of an `html` template. */
export function renderDocument({ title, region, body }) {
  const paperSize = REGION_PAPER_SIZES[region];
  const markup = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            size: ${paperSize};
            margin: ${PAGE_MARGIN_PT}pt;
          }
        </style>
        ${STYLES}
      </head>
      <body>
        ${renderHeader(title)} ${body}
      </body>
    </html>`;
  return { html: markup.text, paperSize };
}

/** Renders `[label, value]` pairs as a table, leaving out those without a value. */
export function renderFacts(facts) {
  const rows = facts
    .filter(([, value]) => value || value === 0)
    .map(
      ([label, value]) =>
        html`<tr>
          <th>${label}</th>
          <td>${value}</td>
        </tr>`,
    );
  return html`<table class="facts">
    ${rows}
  </table>`;
}

/** `images` maps file ids to base64, because expo-print leaves file:// images blank on iOS. */
export const renderPhotos = (photos, images, settings) =>
  photos.map(
    (photo) =>
      html`<figure>
        <img src="data:image/jpeg;base64,${images[photo.fileId]}" alt="" />
        <figcaption>${formatPhotoStamp(photo, settings)}</figcaption>
      </figure>`,
  );
