export const kycRoutes = {};
