import type { ComponentType } from 'react';

export interface PageViewProps {
  url: string;
  /** Called with the address of each page that finishes loading. */
  onLoad: (url: string) => void;
  onError: () => void;
}

export interface WebViewService {
  /** Fills its parent. Loads only HTTPS pages, which get no location and no access to the app. */
  PageView: ComponentType<PageViewProps>;
}
