import { CommonActions, useNavigation } from '@react-navigation/native';

import { useOverlayStore } from '@Contexts/OverlayContext';
import { useDestinations } from '@Hooks/Navigation/useDestinations';
import type { RouteName } from '@Types/navigation';

/** For use outside the navigators. The returned function shows a route without duplicating it. */
export function useOpenRoute(): (name: RouteName) => void {
  const navigation = useNavigation();
  const overlayStore = useOverlayStore();
  const { tabs } = useDestinations();

  return (name) => {
    overlayStore.getState().overlays.forEach((overlay) => overlay.onClose());
    navigation.dispatch(
      tabs.some((tab) => tab.name === name)
        ? CommonActions.navigate('Main', { screen: name }, { pop: true })
        : CommonActions.navigate(name, undefined, { pop: true }),
    );
  };
}
