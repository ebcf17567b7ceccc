export const proHubRoutes = [];
