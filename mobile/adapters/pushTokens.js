export const pushTokens = {};
