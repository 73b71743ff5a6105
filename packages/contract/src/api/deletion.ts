export const deletionRoutes = {};
