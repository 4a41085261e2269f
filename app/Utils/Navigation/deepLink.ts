import type { RouteName } from '@Types/navigation';

const LINK_PATTERN = /^echotop:\/{2,3}([a-z]+)\/?(\?[^#]*)?(#.*)?$/i;

export interface DeepLink {
  routeName: RouteName;
  placeId: string | null;
}

/** Returns null for a URL that names no screen of this app. */
export function parseDeepLink(url: string, destinationNames: RouteName[]): DeepLink | null {
  const [, path = '', query] = LINK_PATTERN.exec(url) ?? [];
  const routeName =
    path.toLowerCase() === 'current'
      ? 'CurrentDetail'
      : destinationNames.find((name) => name.toLowerCase() === path.toLowerCase());
  if (!routeName) return null;
  return { routeName, placeId: new URLSearchParams(query).get('placeId') };
}
