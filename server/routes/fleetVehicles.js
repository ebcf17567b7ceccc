import { defineId } from '@haulworthy/domain';
import { Router } from 'express';
import { object } from 'yup';
import { parseInput } from '../middleware/input.js';
import { getSharedVehicles, linkVehicle } from '../services/fleet/sharedVehicles.js';

const vehicleLinkSchema = object({
  vehicleId: defineId('vehicleId').required(),
  fleetVehicleId: defineId('fleetVehicleId').required(),
});

export function createFleetVehiclesRouter(dependencies) {
  const router = Router();

  router.get('/shared-vehicles', async (request, response) => {
    response.json(await getSharedVehicles(dependencies, request.userId));
  });

  router.post('/membership/vehicle-links', async (request, response) => {
    await linkVehicle(dependencies, request.userId, parseInput(vehicleLinkSchema, request.body));
    response.status(204).end();
  });

  return router;
}
