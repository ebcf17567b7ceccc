import { Router } from 'express';

export function createLaneRatesRouter() {
  return Router();
}
