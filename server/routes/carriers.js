import { Router } from 'express';

export function createCarriersRouter() {
  return Router();
}
