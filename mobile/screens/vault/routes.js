export const vaultRoutes = [];
