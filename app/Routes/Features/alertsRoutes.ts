import type { FeatureRoutes } from '../featureRoutes';

export const alertsRoutes: FeatureRoutes = { screens: {}, destinations: [] };
