import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import * as invoicesApi from '../api/invoices.js';
import { useDatabase } from '../context/database.js';
import { DASHBOARD_KEY } from './useFleetDashboard.js';
import { useOwnInvoicePayment } from './useOwnInvoicePayment.js';
import { usePagedQuery } from './usePagedQuery.js';

const getInvoiceKey = (invoiceId) => ['invoice', invoiceId];

/** `filter` is `{ status, search }`. */
export function useInvoices(filter) {
  const { api } = useDatabase();
  return usePagedQuery(
    ['invoices', 'list', filter],
    (cursor) => invoicesApi.getInvoices(api, { ...filter, cursor }),
    { placeholderData: keepPreviousData },
  );
}

export function useInvoiceableJobs(search) {
  const { api } = useDatabase();
  return usePagedQuery(
    ['invoices', 'jobs', search],
    (cursor) => invoicesApi.getInvoiceableJobs(api, { search, cursor }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

export function useUnpaidTotals() {
  const { api } = useDatabase();
  return useQuery({
    queryKey: ['invoices', 'unpaidTotals'],
    queryFn: () => invoicesApi.getUnpaidTotals(api),
  });
}

/** `job` is `{ driverId, jobId }` or undefined. A form reads the data once, so none is cached. */
export function useInvoiceTemplate(job) {
  const { api } = useDatabase();
  return useQuery({
    queryKey: ['invoiceTemplate', job],
    queryFn: () => invoicesApi.getInvoiceTemplate(api, job),
    gcTime: 0,
  });
}

export function useInvoice(invoiceId) {
  const { api } = useDatabase();
  return useQuery({
    queryKey: getInvoiceKey(invoiceId),
    queryFn: () => invoicesApi.getInvoice(api, invoiceId),
  });
}

/** Without `storedInvoiceId`, the actions are for a new invoice, whose id a retry keeps. */
export function useInvoiceActions(storedInvoiceId) {
  const { api } = useDatabase();
  const queryClient = useQueryClient();
  const [newInvoiceId] = useState(() => createUuid());
  const id = storedInvoiceId ?? newInvoiceId;
  const markOwnRecordsPaid = useOwnInvoicePayment();

  function invalidateLists() {
    queryClient.invalidateQueries({ queryKey: ['invoices'] });
    queryClient.invalidateQueries({ queryKey: [DASHBOARD_KEY] });
  }

  function cacheInvoice(invoice) {
    queryClient.setQueryData(getInvoiceKey(id), invoice);
    invalidateLists();
    return invoice;
  }

  const postAction = async (action) =>
    cacheInvoice(await invoicesApi.postInvoiceAction(api, id, action));

  async function recordPayment(payment) {
    const invoice = await invoicesApi.postInvoiceAction(api, id, 'pay', payment);
    await markOwnRecordsPaid(invoice);
    cacheInvoice(invoice);
  }

  async function deleteDraft() {
    await invoicesApi.deleteInvoice(api, id);
    invalidateLists();
  }

  return {
    saveDraft: async (fields) =>
      cacheInvoice(await invoicesApi.postInvoice(api, { ...fields, id })),
    deleteDraft,
    sendInvoice: () => postAction('send'),
    recordPayment,
    voidInvoice: () => postAction('void'),
  };
}
