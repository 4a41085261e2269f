import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { createNativeWebView } from './nativeWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

async function renderWebViewProps() {
  const { PageView } = createNativeWebView();
  await render(<PageView url="https://provider.test/" onLoad={jest.fn()} onError={jest.fn()} />);
  return WebView.mock.lastCall[0];
}

it('sets no message handler, which would install the JavaScript bridge', async () => {
  expect(await renderWebViewProps()).not.toHaveProperty('onMessage');
});

it.each([
  ['https://provider.test/page', true],
  ['about:blank', true],
  ['http://provider.test/', false],
  ['https://provider.test@other.test/', false],
  ['tel:5550100', false],
])('decides a navigation to %s as %s', async (url, expectedDecision) => {
  const { onShouldStartLoadWithRequest } = await renderWebViewProps();

  expect(onShouldStartLoadWithRequest({ url })).toBe(expectedDecision);
});

it('injects a script that denies position requests', async () => {
  const { injectedJavaScriptBeforeContentLoaded: script } = await renderWebViewProps();
  class Geolocation {}
  const onError = jest.fn();

  new Function('Geolocation', script)(Geolocation);
  new Geolocation().getCurrentPosition(jest.fn(), onError);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 1 }));
});
