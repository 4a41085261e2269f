import type { FeatureRoutes } from '../featureRoutes';

export const resourcesRoutes: FeatureRoutes = { screens: {}, destinations: [] };
