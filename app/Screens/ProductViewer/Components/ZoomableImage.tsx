import { Image } from 'expo-image';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@Components/Controls/IconButton';
import { SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { ApiSchemas } from '@Types/api';

import { useImageZoom } from '../hooks/useImageZoom';
import { fitImage, type Size } from '../zoomTransform';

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
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [isLoaded, setIsLoaded] = useState(false);
  const content = fitImage(image, viewport);
  const zoom = useImageZoom({ content, viewport, onSwipe });

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      {!isLoaded && (
        <ActivityIndicator color={colors.textSecondary} style={StyleSheet.absoluteFill} />
      )}
      <GestureDetector gesture={zoom.gesture}>
        <View accessible role="img" aria-label={label} style={styles.viewport}>
          <Animated.View style={[content, isLoaded && styles.backing, zoom.animatedStyle]}>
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
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon={zoom.isZoomed ? 'remove' : 'add'}
          label={t(zoom.isZoomed ? 'image.zoomOut' : 'image.zoomIn')}
          onPress={() => zoom.toggleZoom({ x: 0, y: 0 })}
        />
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  stage: { flex: 1, overflow: 'hidden' },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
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
