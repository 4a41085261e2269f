import type { FeatureRoutes } from '../featureRoutes';

export const observationsRoutes: FeatureRoutes = { screens: {}, destinations: [] };
