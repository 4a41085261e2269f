import { memo, type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@Constants/layout';
import type { CenteredCamera, MapInsets } from '@Types/map';
import { computeScreenOffset } from '@Utils/Map/mercator';

import type { MapMarker } from '../MapService';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface MarkerLabelsProps extends MapInsets {
  markers: readonly MapMarker[];
  camera: CenteredCamera;
}

/**
 * An invisible accessibility element above each visible marker. Google Maps draws a marker as a
 * bitmap, and react-native-maps does not pass its `accessibilityLabel` on.
 */
export const NativeMapMarkerLabels = memo(function NativeMapMarkerLabels({
  markers,
  camera,
  ...insets
}: MarkerLabelsProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={[styles.area, insets]}
    >
      {markers.map(({ id, coordinates, label, onPress }) => {
        const { x, y } = computeScreenOffset(coordinates, camera);
        if (layout && (Math.abs(x) > layout.width / 2 || Math.abs(y) > layout.height / 2)) {
          return null;
        }
        return (
          <View
            key={id}
            accessible
            role={onPress ? 'button' : 'img'}
            aria-label={label}
            // A double tap calls onAccessibilityTap on iOS and the `activate` action on Android.
            onAccessibilityTap={onPress}
            accessibilityActions={onPress && ACTIVATE_ACTIONS}
            onAccessibilityAction={onPress}
            style={[styles.label, { transform: [{ translateX: x }, { translateY: y }] }]}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  label: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
