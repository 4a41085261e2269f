import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Hue } from '@Constants/colors';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';

import { Icon } from './Icon';

interface ServerThumbnailProps extends Pick<ImageProps, 'cachePolicy'> {
  /** Relative to the server's address. */
  path: string | undefined;
  /** Visible until the image has loaded. */
  icon: IconName;
  hue: Hue;
  style: StyleProp<ViewStyle>;
}

/** Decorative: the enclosing control carries the label. */
export function ServerThumbnail({
  path,
  icon,
  hue,
  cachePolicy,
  style,
}: ServerThumbnailProps): ReactNode {
  const styles = useStyles();
  const { http } = useServices();
  const { tint } = useTheme().hues[hue];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: tint }, style]}>
      <Icon name={icon} size={28} color={hue} />
      {path !== undefined && (
        <Image
          source={{ uri: http.baseUrl + path }}
          recyclingKey={path}
          cachePolicy={cachePolicy}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
}));
