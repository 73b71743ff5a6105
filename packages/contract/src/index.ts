import { alertsRoutes } from './api/alerts';
import { analyticsRoutes } from './api/analytics';
import { authRoutes } from './api/auth';
import { cashRoutes } from './api/cash';
import { catalogRoutes } from './api/catalog';
import { contentRoutes } from './api/content';
import { deletionRoutes } from './api/deletion';
import { disclosuresRoutes } from './api/disclosures';
import { keysRoutes } from './api/keys';
import { kycRoutes } from './api/kyc';
import { notificationsRoutes } from './api/notifications';
import { ordersRoutes } from './api/orders';
import { plansRoutes } from './api/plans';
import { portfolioRoutes } from './api/portfolio';
import { quotesRoutes } from './api/quotes';
import { staffRoutes } from './api/staff';
import { systemRoutes } from './api/system';
import { watchlistRoutes } from './api/watchlist';

export * from './api/alerts';
export * from './api/analytics';
export * from './api/auth';
export * from './api/cash';
export * from './api/catalog';
export * from './api/content';
export * from './api/deletion';
export * from './api/disclosures';
export * from './api/keys';
export * from './api/kyc';
export * from './api/notifications';
export * from './api/orders';
export * from './api/plans';
export * from './api/portfolio';
export * from './api/quotes';
export * from './api/staff';
export * from './api/system';
export * from './api/watchlist';
export * from './api/stream';
export * from './route';
export * from './sandbox';
export * from './values';

export const routes = {
  ...alertsRoutes,
  ...analyticsRoutes,
  ...authRoutes,
  ...cashRoutes,
  ...catalogRoutes,
  ...contentRoutes,
  ...deletionRoutes,
  ...disclosuresRoutes,
  ...keysRoutes,
  ...kycRoutes,
  ...notificationsRoutes,
  ...ordersRoutes,
  ...plansRoutes,
  ...portfolioRoutes,
  ...quotesRoutes,
  ...staffRoutes,
  ...systemRoutes,
  ...watchlistRoutes,
};
