import {
  calculateLineAmount,
  calculateSterlingVat,
  formatCount,
  formatDate,
  formatInvoiceNumber,
  formatInvoiceTaxLabel,
  formatMoney,
  formatUnitPrice,
  getInvoiceTitle,
  needsSterlingVat,
} from '@haulworthy/domain';
import { renderDocument, renderFacts } from './document.js';
import { html } from './html.js';

// The invoice's format sets its paper and dates, so that a later setting does not change it.
const FORMAT_REGIONS = { uk_vat: 'UK_EU', us_freight: 'US' };
const STATUS_NOTICES = {
  draft: 'DRAFT. This is not a request for payment.',
  void: 'VOID. Do not pay.',
};

const formatInvoiceDate = ({ format }, date) =>
  date && formatDate(date, { region: FORMAT_REGIONS[format], timeZone: 'UTC' });

const renderTextLines = (text) => text?.split('\n').map((line) => html`<div>${line}</div>`);

const renderParty = (name, texts) => html`<td><b>${name}</b>${texts.map(renderTextLines)}</td>`;

function renderParties(invoice) {
  const formatVatNumber = (vatNumber) => vatNumber && `VAT number ${vatNumber}`;
  return html`<table style="table-layout: fixed">
    <tr>
      <th>${invoice.format === 'us_freight' ? 'Carrier' : 'From'}</th>
      <th>Bill to</th>
    </tr>
    <tr>
      ${renderParty(invoice.supplierName, [
        invoice.supplierAddress,
        formatVatNumber(invoice.supplierVatNumber),
        invoice.supplierRegistration,
      ])}
      ${renderParty(invoice.customerName, [
        invoice.customerAddress,
        formatVatNumber(invoice.customerVatNumber),
      ])}
    </tr>
  </table>`;
}

const renderDetails = (invoice) =>
  renderFacts([
    ['Date of issue', formatInvoiceDate(invoice, invoice.issuedOn)],
    [
      invoice.format === 'us_freight' ? 'Date of shipment' : 'Date of supply',
      formatInvoiceDate(invoice, invoice.suppliedOn),
    ],
    ['Load reference', invoice.reference],
    ['Shipper', invoice.consignor],
    ['Origin', invoice.origin],
    ['Consignee', invoice.consignee],
    ['Destination', invoice.destination],
    ['Commodity', invoice.freightDescription],
    ['Packages', invoice.packageCount],
    ['Weight or volume', invoice.weight],
    ['Route', invoice.route],
    ['Other carriers and transfer points', invoice.otherCarriers],
  ]);

function renderCharges(invoice) {
  const { currency, taxPct, supplierVatNumber } = invoice;
  const renderAmount = (amount) => html`<td class="number">${formatMoney(amount, currency)}</td>`;
  const renderLine = (line) =>
    html`<tr>
      <td style="overflow-wrap: anywhere">${line.desc}</td>
      <td class="number">${line.qty}</td>
      <td class="number">${formatUnitPrice(line.unit, currency)}</td>
      ${supplierVatNumber && html`<td class="number">${taxPct}%</td>`}
      ${renderAmount(calculateLineAmount(line))}
    </tr>`;
  const renderTotal = (label, amount) =>
    html`<tr>
      <th class="number" colspan="${supplierVatNumber ? 4 : 3}">${label}</th>
      ${renderAmount(amount)}
    </tr>`;
  const taxRows = (taxPct > 0 || supplierVatNumber) && [
    renderTotal('Net total', invoice.netTotal),
    renderTotal(formatInvoiceTaxLabel(invoice), invoice.taxTotal),
  ];
  return html`<table>
    <thead>
      <tr>
        <th>Description</th>
        <th class="number">Quantity</th>
        <th class="number">Unit price</th>
        ${supplierVatNumber && html`<th class="number">VAT rate</th>`}
        <th class="number">Amount</th>
      </tr>
    </thead>
    ${invoice.lines.map(renderLine)} ${taxRows} ${renderTotal(`Total (${currency})`, invoice.total)}
  </table>`;
}

function formatSterlingVat(invoice) {
  const { gbpExchangeRate, currency } = invoice;
  if (!needsSterlingVat(invoice) || !gbpExchangeRate) return undefined;
  const amount = formatMoney(calculateSterlingVat(invoice), 'GBP');
  return `${amount} (1 ${currency} = ${gbpExchangeRate} GBP)`;
}

const renderPayment = (invoice) =>
  renderFacts([
    ['VAT in sterling', formatSterlingVat(invoice)],
    ['Why no VAT is due', invoice.taxPct === 0 && invoice.noVatReason],
    [
      'Terms',
      invoice.termsDays ? `Net ${formatCount(invoice.termsDays, 'day')}` : 'Due on receipt',
    ],
    ['Due by', formatInvoiceDate(invoice, invoice.dueOn)],
    ['Paid on', formatInvoiceDate(invoice, invoice.paidOn)],
    [
      'Remit to',
      renderTextLines(
        invoice.paymentDetails ?? [invoice.supplierName, invoice.supplierAddress].join('\n'),
      ),
    ],
    ['Other terms', renderTextLines(invoice.terms)],
  ]);

export function renderInvoice(invoice) {
  const notice = STATUS_NOTICES[invoice.status];
  const totalLabel = { sent: 'Amount due', paid: 'Paid in full' }[invoice.status] ?? 'Total';
  return renderDocument({
    title: `${getInvoiceTitle(invoice)} · ${formatInvoiceNumber(invoice)}`,
    region: FORMAT_REGIONS[invoice.format],
    body: html`${notice && html`<h2 class="danger">${notice}</h2>`}
      <h2>${totalLabel}: ${formatMoney(invoice.total, invoice.currency)}</h2>
      ${renderParties(invoice)}
      <h2>Details</h2>
      ${renderDetails(invoice)}
      <h2>Charges</h2>
      ${renderCharges(invoice)}
      <h2>Payment</h2>
      ${renderPayment(invoice)}`,
  });
}
