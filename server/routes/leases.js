import { Router } from 'express';

export function createLeasesRouter() {
  return Router();
}
