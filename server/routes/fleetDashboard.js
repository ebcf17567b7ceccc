import { Router } from 'express';

export function createFleetDashboardRouter() {
  return Router();
}
