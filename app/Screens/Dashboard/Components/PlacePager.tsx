import { type PropsWithChildren, type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { SystemBarStyle } from '@Components/Layout/SystemBarStyle';
import { HIGH_CONTRAST_SKY } from '@Constants/weatherColors';
import { PagerGestureContext } from '@Contexts/PagerGestureContext';
import { useServices } from '@Contexts/ServicesContext';
import { useStore } from '@Contexts/useStore';
import { usePlaces } from '@Hooks/Places/usePlaces';
import { placesStore } from '@Stores/placesStore';
import type { Place } from '@Types/place';

import { usePagerSwipe } from '../hooks/usePagerSwipe';
import { DashboardHeader } from './DashboardHeader';
import { PlaceDashboard } from './PlaceDashboard';
import { PlaceSkyTheme } from './Sky/PlaceSkyTheme';
import { SkyBackdrop } from './Sky/SkyBackdrop';

interface LayerProps extends PropsWithChildren {
  index: number;
  position: SharedValue<number>;
}

/** Covers the previous page's layer as `position` approaches `index`. */
function FadingLayer({ index, position, children }: LayerProps): ReactNode {
  const style = useAnimatedStyle(() => ({ opacity: clamp(position.get() - index + 1, 0, 1) }));
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

function SlidingLayer({
  index,
  position,
  isSelected,
  children,
}: LayerProps & { isSelected: boolean }): ReactNode {
  const { width } = useWindowDimensions();
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View
      testID={isSelected ? 'selected-page' : 'neighbor-page'}
      aria-hidden={!isSelected}
      style={[StyleSheet.absoluteFill, style]}
    >
      {children}
    </Animated.View>
  );
}

/** Mounts the selected place and its two neighbors. */
export function PlacePager({ selectedPlace }: { selectedPlace: Place }): ReactNode {
  const { system } = useServices();
  const store = useStore(placesStore);
  const places = usePlaces();
  const [isScrolled, setIsScrolled] = useState(false);
  // The neighbors mount after the first frame.
  const maxPageDistance = useDeferredValue(1, 0);

  const selectedIndex = places.findIndex(({ id }) => id === selectedPlace.id);
  const pages = places
    .map((place, index) => ({ place, index, isSelected: index === selectedIndex }))
    .filter(({ index }) => Math.abs(index - selectedIndex) <= maxPageDistance);

  const { position, gesture } = usePagerSwipe({
    pageCount: places.length,
    selectedIndex,
    onSelect: (index) => {
      const isSaved = store.setState({ selectedId: places[index]?.id });
      if (isSaved) system.playSelectionHaptic();
      return isSaved;
    },
  });

  return (
    <View style={styles.screen}>
      <SystemBarStyle statusBar="light" navigationBar="light" />
      {pages.map(({ place, index, isSelected }) => (
        <FadingLayer key={place.id} index={index} position={position}>
          <SkyBackdrop place={place} isSelected={isSelected} />
        </FadingLayer>
      ))}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <PlaceSkyTheme place={selectedPlace}>
            <DashboardHeader place={selectedPlace} isScrolled={isScrolled} />
          </PlaceSkyTheme>
          <PagerGestureContext value={gesture}>
            <View style={styles.fill}>
              {pages.map(({ place, index, isSelected }) => (
                <SlidingLayer
                  key={place.id}
                  index={index}
                  position={position}
                  isSelected={isSelected}
                >
                  <PlaceSkyTheme place={place}>
                    <PlaceDashboard
                      place={place}
                      isSelected={isSelected}
                      onScrolledChange={setIsScrolled}
                    />
                  </PlaceSkyTheme>
                </SlidingLayer>
              ))}
            </View>
          </PagerGestureContext>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: HIGH_CONTRAST_SKY[0] },
  fill: { flex: 1 },
});
