import { Router } from 'express';

export function createPushTokensRouter() {
  return Router();
}
