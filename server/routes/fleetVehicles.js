import { Router } from 'express';

export function createFleetVehiclesRouter() {
  return Router();
}
