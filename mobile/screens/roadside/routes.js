export const roadsideRoutes = [];
