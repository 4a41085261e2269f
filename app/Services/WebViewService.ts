export type WebViewService = object;
