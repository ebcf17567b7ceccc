import { Router } from 'express';

export function createFuelPricesRouter() {
  return Router();
}
