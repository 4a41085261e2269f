import type { WebViewService } from '@Services/WebViewService';

export type FakeWebView = WebViewService;

export function createFakeWebView(): FakeWebView {
  return {};
}
