import { getStopReportExpiry } from '@haulworthy/domain';
import { HttpError } from '../httpError.js';
import {
  deleteStopReport,
  findStopReport,
  replaceStopReport,
  upsertStopReportVote,
} from '../repositories/stopReports.js';

// Within this distance, a user's new report is about the same site as their earlier one.
const SAME_SITE_RADII_KM = { parking: 0.2, weighbridge: 0.2, low_bridge: 0.03 };

const createNotFoundError = () => new HttpError(404, 'This report is no longer shown.');

export async function createStopReport(pool, userId, fields) {
  const now = new Date().toISOString();
  const report = { ...fields, userId, at: now, expiresAt: getStopReportExpiry(fields.kind, now) };
  const id = await replaceStopReport(pool, report, SAME_SITE_RADII_KM[fields.kind]);
  return findStopReport(pool, { userId, now, id });
}

/** A user's later vote replaces their earlier one. */
export async function voteOnStopReport(pool, { userId, id, vote }) {
  const report = await findStopReport(pool, { userId, now: new Date(), id });
  if (!report) throw createNotFoundError();
  if (report.isOwn) throw new HttpError(403, 'You cannot vote on your own report.');
  await upsertStopReportVote(pool, { userId, id, vote });
}

export async function removeStopReport(pool, { userId, id }) {
  if (!(await deleteStopReport(pool, { userId, id }))) throw createNotFoundError();
}
