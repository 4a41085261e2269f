import { type ReactNode, useEffect, useRef, useState } from 'react';
import { BackHandler, Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import { getHttpsHost } from '@Utils/httpsUrl';

import type { PageViewProps, WebViewService } from '../WebViewService';

// `geolocationEnabled` exists only on Android, and iOS would offer a page the app's location.
const DENY_GEOLOCATION_SCRIPT = `
  for (const name of ['getCurrentPosition', 'watchPosition']) {
    Object.defineProperty(Geolocation.prototype, name, {
      value: (_, onError) => void onError?.({ code: 1, PERMISSION_DENIED: 1, message: 'Denied' }),
      writable: false,
      configurable: false,
    });
  }
  true;
`;

/** iOS also asks about frames, which can start as "about:blank" or "about:srcdoc". */
function isAllowedRequest({ url }: { url: string }): boolean {
  return getHttpsHost(url) !== null || url.startsWith('about:');
}

/** Without a handler, Android would pass a new window's address to any app that accepts it. */
function openInBrowser(url: string): void {
  if (getHttpsHost(url) !== null) void Linking.openURL(url);
}

/** The library installs its JavaScript bridge only when `onMessage` is set. */
function PageView({ url, onLoad, onError }: PageViewProps): ReactNode {
  const webViewRef = useRef<WebView<object>>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  useEffect(() => {
    if (!canGoBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  return (
    // The default type argument, `undefined`, reduces the props to `never`.
    <WebView<object>
      ref={webViewRef}
      source={{ uri: url }}
      // The library hands an address outside this list to other apps, so the callback filters.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isAllowedRequest}
      onOpenWindow={({ nativeEvent }) => openInBrowser(nativeEvent.targetUrl)}
      mixedContentMode="never"
      incognito
      geolocationEnabled={false}
      injectedJavaScriptBeforeContentLoaded={DENY_GEOLOCATION_SCRIPT}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onLoad={({ nativeEvent }) => onLoad(nativeEvent.url)}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

export function createNativeWebView(): WebViewService {
  return { PageView };
}
