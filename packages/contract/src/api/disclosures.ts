export const disclosuresRoutes = {};
