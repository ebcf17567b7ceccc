import { formatCsv } from '../values/csv.js';
import { INVOICE_STATUS_LABELS } from './schemas.js';
import { formatInvoiceNumber, formatInvoiceTaxLabel } from './text.js';
import { calculateLineAmount } from './totals.js';

const COMMON_HEADERS = {
  number: 'Invoice',
  status: 'Status',
  issuedOn: 'Issued',
  dueOn: 'Due',
  customerName: 'Customer',
  reference: 'Load reference',
  currency: 'Currency',
};
const LINE_HEADERS = { desc: 'Description', qty: 'Quantity', unit: 'Unit price', amount: 'Amount' };
const TOTAL_HEADERS = { netTotal: 'Net', taxTotal: 'Tax', total: 'Total', paidOn: 'Paid on' };
const VOID_TOTALS = { netTotal: '0.00', taxTotal: '0.00', total: '0.00' };

function formatRows(headers, items) {
  const rows = items.map((item) => {
    const values = {
      ...item,
      number: formatInvoiceNumber(item),
      status: INVOICE_STATUS_LABELS[item.status],
    };
    return Object.keys(headers).map((field) => values[field]);
  });
  return formatCsv(Object.values(headers), rows);
}

/** One row for each line and one for the tax, so that the Amount column adds up to the total. */
export function formatInvoiceCsv(invoice) {
  const lines = [
    ...invoice.lines.map((line) => ({ ...line, amount: calculateLineAmount(line) })),
    { desc: formatInvoiceTaxLabel(invoice), amount: invoice.taxTotal },
  ];
  return formatRows(
    { ...COMMON_HEADERS, ...LINE_HEADERS },
    lines.map((line) => ({ ...invoice, ...line })),
  );
}

/** One row for each invoice. A void one accounts for its number, and adds nothing to a column. */
export const formatInvoiceListCsv = (invoices) =>
  formatRows(
    { ...COMMON_HEADERS, ...TOTAL_HEADERS },
    invoices.map((invoice) => ({ ...invoice, ...(invoice.status === 'void' && VOID_TOTALS) })),
  );
