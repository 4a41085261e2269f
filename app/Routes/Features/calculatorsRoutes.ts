import type { FeatureRoutes } from '../featureRoutes';

export const calculatorsRoutes: FeatureRoutes = { screens: {}, destinations: [] };
