import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { PageViewProps, WebViewService } from '@Services/WebViewService';

export interface FakeWebView extends WebViewService {
  requestedUrls: string[];
  /** The result of the next page load. */
  outcome: 'loaded' | 'failed' | 'pending';
}

/** Renders the URL as text and makes no request. */
export function createFakeWebView(): FakeWebView {
  const fake: FakeWebView = { requestedUrls: [], outcome: 'loaded', PageView };

  function PageView({ url, onLoad, onError }: PageViewProps): ReactNode {
    const reportOutcome = useEffectEvent(() => {
      if (fake.outcome === 'loaded') onLoad(url);
      if (fake.outcome === 'failed') onError();
    });

    useEffect(() => {
      fake.requestedUrls.push(url);
      reportOutcome();
    }, [url]);

    return (
      <View style={styles.page}>
        <Text style={styles.text}>On a phone, the provider’s page appears here.</Text>
        <Text style={styles.text}>{url}</Text>
      </View>
    );
  }

  return fake;
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', gap: 8, padding: 24, backgroundColor: '#E8EAED' },
  text: { color: '#3C4043', textAlign: 'center' },
});
