import { registerRootComponent } from 'expo';

import type { FakeServices } from '@Dev/fakes/createFakeServices';

import { App } from '../../App';
import { createPreviewServices } from './previewServices';

declare global {
  interface Window {
    /** Lets end-to-end tests and the browser console control the fake device. */
    services: FakeServices;
    /** End-to-end tests define this to set up the fake device before the first render. */
    configureServices?: (services: FakeServices) => void;
  }
}

const services = createPreviewServices();
window.services = services;
window.configureServices?.(services);

// A native window clips overflowing views instead of scrolling.
document.getElementById('root')?.style.setProperty('overflow', 'clip');

// A native multiline `TextInput` resizes to its content.
const styleSheet = new CSSStyleSheet();
styleSheet.replaceSync('textarea { field-sizing: content }');
document.adoptedStyleSheets.push(styleSheet);

registerRootComponent(() => <App services={services} />);
