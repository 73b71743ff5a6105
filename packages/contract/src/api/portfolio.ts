export const portfolioRoutes = {};
