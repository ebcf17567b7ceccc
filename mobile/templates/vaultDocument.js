import { formatDate, getDocumentTitle } from '@haulworthy/domain';
import { renderDocument, renderFacts } from './document.js';
import { html } from './html.js';

/** The facts and photographed pages of `document`. `images` maps file ids to base64. */
export const renderVaultDocumentBody = ({ document, vehicle, images, settings }) => [
  renderFacts([
    ['Vehicle', vehicle?.reg],
    ['Expiry date', document.expiry && formatDate(document.expiry, settings)],
  ]),
  document.pages.map(
    ({ fileId }, index) =>
      html`<div class="unbroken" style="margin-top: 10pt; text-align: center">
        <img
          src="data:image/jpeg;base64,${images[fileId]}"
          style="max-width: 100%; max-height: 570pt"
          alt=""
        />
        <p class="muted">Page ${index + 1} of ${document.pages.length}</p>
      </div>`,
  ),
];

export const renderVaultDocument = (data) =>
  renderDocument({
    title: getDocumentTitle(data.document),
    region: data.settings.region,
    body: renderVaultDocumentBody(data),
  });
