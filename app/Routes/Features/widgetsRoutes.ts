import type { FeatureRoutes } from '../featureRoutes';

export const widgetsRoutes: FeatureRoutes = { screens: {}, destinations: [] };
