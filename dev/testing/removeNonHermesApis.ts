/**
 * What Node has and a phone lacks. The sources are `doc/IntlAPIs.md`, `PredefinedStrings.def` and
 * `lib/InternalJavaScript` of Hermes 260318099, and the polyfills of React Native and Expo.
 */
const NON_HERMES_APIS: [object, string[]][] = [
  [globalThis, ['AsyncDisposableStack', 'Atomics', 'DisposableStack', 'Float16Array']],
  [globalThis, ['SharedArrayBuffer', 'WebAssembly']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [JSON, ['isRawJSON', 'rawJSON']],
  [Math, ['f16round']],
  [RegExp, ['escape']],
  [Intl, ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules']],
  [Intl, ['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf']],
  // `NumberFormat.formatToParts` exists only on Android.
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
];

export function removeNonHermesApis(): void {
  for (const [owner, names] of NON_HERMES_APIS) {
    names.forEach((name) => Reflect.deleteProperty(owner, name));
  }
  // Jest's fake timers bind these two methods, so they cannot be deleted.
  for (const name of ['formatRange', 'formatRangeToParts']) {
    Reflect.set(Intl.DateTimeFormat.prototype, name, () => {
      throw new TypeError(`Hermes does not implement Intl.DateTimeFormat.prototype.${name}`);
    });
  }
}
