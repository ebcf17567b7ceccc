export const getInvoices = async (api, params) => (await api.get('/invoices', { params })).data;

export const getUnpaidTotals = async (api) =>
  (await api.get('/invoices/unpaid-totals')).data.totals;

export const getInvoiceExport = async (api) => (await api.get('/invoices/export')).data.invoices;

export const getInvoiceableJobs = async (api, params) =>
  (await api.get('/invoices/jobs', { params })).data;

export const getInvoiceTemplate = async (api, params) =>
  (await api.get('/invoices/template', { params })).data;

export const getInvoice = async (api, invoiceId) =>
  (await api.get(`/invoices/${invoiceId}`)).data.invoice;

export const postInvoice = async (api, invoice) =>
  (await api.post('/invoices', invoice)).data.invoice;

/** `action` is send, pay or void. */
export const postInvoiceAction = async (api, invoiceId, action, body) =>
  (await api.post(`/invoices/${invoiceId}/${action}`, body)).data.invoice;

export const deleteInvoice = (api, invoiceId) => api.delete(`/invoices/${invoiceId}`);
