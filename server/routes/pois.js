import { Router } from 'express';

export function createPoisRouter() {
  return Router();
}
