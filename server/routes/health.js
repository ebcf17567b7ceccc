import { Router } from 'express';
import { HttpError } from '../httpError.js';

export function createHealthRouter({ pool }) {
  return Router().get('/health', async (_request, response) => {
    await pool.query('select 1').catch(() => {
      throw new HttpError(503, 'The database does not answer.');
    });
    response.json({ status: 'ok' });
  });
}
