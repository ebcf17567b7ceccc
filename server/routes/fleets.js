import { Router } from 'express';

export function createFleetsRouter() {
  return Router();
}
