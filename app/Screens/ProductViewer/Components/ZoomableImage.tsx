import { Image } from 'expo-image';
import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@Components/Controls/IconButton';
import { SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { ApiSchemas } from '@Types/api';

const BUTTON_SCALE = 3;
const MIN_SWIPE_DISTANCE = 56;

interface ZoomableImageProps extends PropsWithChildren {
  image: ApiSchemas['ProductImage'];
  /** Read by screen readers. */
  label: string;
  onSwipe: (step: number) => void;
  onError: () => void;
}

/** Fills its parent. `children` are buttons that follow the zoom button. */
export function ZoomableImage({
  image,
  label,
  onSwipe,
  onError,
  children,
}: ZoomableImageProps): ReactNode {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const { colors } = useTheme();
  const { http } = useServices();
  const { width, height } = useWindowDimensions();
  // `maxScale` derives from `viewport`, so it needs a realistic size before the first layout.
  const [viewport, setViewport] = useState({ width, height });
  const [isLoaded, setIsLoaded] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const fittedSize = fitContainer(image.width / image.height, viewport);

  function getScale(): number {
    return zoomRef.current?.getState().scale ?? 1;
  }

  function toggleZoom(): void {
    zoomRef.current?.zoom(isZoomed ? 1 : BUTTON_SCALE);
    setIsZoomed(!isZoomed);
  }

  // The library's `onSwipe` ignores a swipe that lasts longer than 175 ms.
  function handlePanEnd({ translationX }: { translationX: number }): void {
    if (getScale() > 1 || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
    onSwipe(-Math.sign(translationX));
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      {!isLoaded && (
        <ActivityIndicator color={colors.textSecondary} style={StyleSheet.absoluteFill} />
      )}
      <View accessible role="img" aria-label={label} style={styles.viewport}>
        <ResumableZoom
          ref={zoomRef}
          extendGestures
          // One image pixel per point, which is also the scale of a double tap.
          maxScale={Math.max(BUTTON_SCALE, image.width / fittedSize.width)}
          panMode={isZoomed ? 'clamp' : 'friction'}
          onPanEnd={handlePanEnd}
          onPinchStart={() => setIsZoomed(true)}
          onGestureEnd={() => setIsZoomed(getScale() > 1)}
        >
          <View style={[fittedSize, isLoaded && styles.backing]}>
            <Image
              testID="product-image"
              source={{ uri: http.baseUrl + image.path }}
              // Zooming needs the pixels that downscaling to the view's size would discard.
              allowDownscaling={false}
              draggable={false}
              style={StyleSheet.absoluteFill}
              onLoad={() => setIsLoaded(true)}
              onError={onError}
            />
          </View>
        </ResumableZoom>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={isZoomed ? 'remove' : 'add'}
          label={t(isZoomed ? 'image.zoomOut' : 'image.zoomIn')}
          onPress={toggleZoom}
        />
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  container: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: isDark ? colors.onFill : colors.surfaceRaised,
  },
  viewport: { flex: 1 },
  // Some charts draw black lines on a transparent background.
  backing: { backgroundColor: 'white' },
  controls: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
}));
