import { defineId, MAX_FILE_IDS_PER_QUERY } from '@haulworthy/domain';
import { Router } from 'express';
import { array, object } from 'yup';
import { HttpError } from '../httpError.js';
import { parseIdParameter, parseInput } from '../middleware/input.js';
import { listMissingFileIds, sendVisibleFile, storeFile } from '../services/files.js';

const fileQuerySchema = object({
  ids: array(defineId('id').required()).max(MAX_FILE_IDS_PER_QUERY).required(),
});

export function createFilesRouter(dependencies) {
  const router = Router();

  router.post('/files/missing', async (request, response) => {
    const { ids } = parseInput(fileQuerySchema, request.body);
    response.json({ ids: await listMissingFileIds(dependencies, request.userId, ids) });
  });

  router.put('/files/:id', async (request, response) => {
    const id = parseIdParameter(request);
    if (request.get('content-type') !== 'application/octet-stream') {
      throw new HttpError(415, 'Content-Type must be application/octet-stream.');
    }
    const byteCount = Number(request.get('content-length'));
    await storeFile(dependencies, { userId: request.userId, id, stream: request, byteCount });
    response.status(204).end();
  });

  router.get('/files/:id', async (request, response) => {
    await sendVisibleFile(dependencies, response, request.userId, parseIdParameter(request));
  });

  return router;
}
