import { Router } from 'express';

export function createBrokersRouter() {
  return Router();
}
