import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { useServices } from '@Contexts/ServicesContext';

/** Downloads the image at `path` unless the disk cache has it, and returns whether it is there. */
export function useIsImageSaved(path: string | undefined): boolean {
  const { http } = useServices();
  const { data } = useQuery({
    queryKey: [{ resource: 'productImage', version: 1, path }],
    queryFn: () => Image.prefetch(`${http.baseUrl}${path}`, 'disk'),
    enabled: path !== undefined,
    // The system can evict the image at any time.
    gcTime: 0,
  });
  return data === true;
}
