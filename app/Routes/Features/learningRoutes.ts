import type { FeatureRoutes } from '../featureRoutes';

export const learningRoutes: FeatureRoutes = { screens: {}, destinations: [] };
