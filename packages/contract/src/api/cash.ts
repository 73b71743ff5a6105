export const cashRoutes = {};
