export const quotesRoutes = {};
