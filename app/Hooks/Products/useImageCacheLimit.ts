import { Image } from 'expo-image';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const MAX_DISK_CACHE_BYTES = 100 * 1024 * 1024;

/** Bounds the disk cache of product images. It is unlimited on iOS and fixed at 250 MB on Android. */
export function useImageCacheLimit(): void {
  useEffect(() => {
    if (Platform.OS === 'ios') Image.configureCache({ maxDiskSize: MAX_DISK_CACHE_BYTES });
  }, []);
}
