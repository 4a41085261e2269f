import type { FeatureRoutes } from '../featureRoutes';

export const aviationRoutes: FeatureRoutes = { screens: {}, destinations: [] };
