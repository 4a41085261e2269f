import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Each module in `Routes/Features` adds its routes to `ReactNavigation.RootParamList`. */
export type RouteName = keyof ReactNavigation.RootParamList;

export type RouteParams = Pick<ReactNavigation.RootParamList, RouteName>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
