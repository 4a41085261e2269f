import type { WebViewService } from '../WebViewService';

export function createNativeWebView(): WebViewService {
  return {};
}
