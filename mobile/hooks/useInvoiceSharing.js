import { formatInvoiceCsv, formatInvoiceListCsv, formatInvoiceNumber } from '@haulworthy/domain';
import { getInvoiceExport } from '../api/invoices.js';
import { useDatabase } from '../context/database.js';
import { renderInvoice } from '../templates/invoice.js';
import { useSharing } from './useSharing.js';

const getFileName = (invoice) => `${formatInvoiceNumber(invoice)} ${invoice.customerName}`;

export function useInvoiceSharing() {
  const { api } = useDatabase();
  const { sharePdf, shareCsv } = useSharing();
  return {
    shareInvoicePdf: (invoice) => sharePdf(getFileName(invoice), renderInvoice(invoice)),
    shareInvoiceCsv: (invoice) => shareCsv(getFileName(invoice), formatInvoiceCsv(invoice)),
    exportInvoices: async () =>
      shareCsv('Invoices', formatInvoiceListCsv(await getInvoiceExport(api))),
  };
}
