export const watchlistRoutes = {};
