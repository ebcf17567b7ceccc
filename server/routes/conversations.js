import { Router } from 'express';

export function createConversationsRouter() {
  return Router();
}
