import type { FeatureRoutes } from '../featureRoutes';

export const productsRoutes: FeatureRoutes = { screens: {}, destinations: [] };
