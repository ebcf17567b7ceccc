import { Router } from 'express';

export function createEntitlementsRouter() {
  return Router();
}
