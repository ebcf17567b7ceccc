export const detentionRoutes = [];
