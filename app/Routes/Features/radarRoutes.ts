import type { FeatureRoutes } from '../featureRoutes';

export const radarRoutes: FeatureRoutes = { screens: {}, destinations: [] };
