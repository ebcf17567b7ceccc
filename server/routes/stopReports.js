import { Router } from 'express';

export function createStopReportsRouter() {
  return Router();
}
