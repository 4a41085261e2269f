/** CocoaPods and Gradle add these libraries, so scripts/generateLicenses.ts cannot find them. */
export const NATIVE_LIBRARIES = (
  [
    ['Google Maps SDK', 'Google Maps Platform terms', 'cloud.google.com/maps-platform/terms'],
    ['Google ML Kit', 'ML Kit terms', 'developers.google.com/ml-kit/terms'],
    ['Google Play services', 'Google APIs terms', 'developers.google.com/terms'],
    ['Google Maps Android utilities', 'Apache-2.0', 'github.com/googlemaps/android-maps-utils'],
    ['Google Maps iOS utilities', 'Apache-2.0', 'github.com/googlemaps/google-maps-ios-utils'],
    ['AndroidSVG', 'Apache-2.0', 'github.com/BigBadaboom/androidsvg'],
    ['AndroidX', 'Apache-2.0', 'github.com/androidx/androidx'],
    ['dav1d', 'BSD-2-Clause', 'code.videolan.org/videolan/dav1d'],
    ['Folly', 'Apache-2.0', 'github.com/facebook/folly'],
    ['Fresco', 'MIT', 'github.com/facebook/fresco'],
    ['Glide', 'BSD-2-Clause AND MIT AND Apache-2.0', 'github.com/bumptech/glide'],
    ['Hermes', 'MIT', 'github.com/facebook/hermes'],
    ['libavif', 'BSD-2-Clause', 'github.com/AOMediaCodec/libavif'],
    ['libwebp', 'BSD-3-Clause', 'github.com/webmproject/libwebp'],
    ['MMKV', 'BSD-3-Clause', 'github.com/Tencent/MMKV'],
    ['OkHttp', 'Apache-2.0', 'github.com/square/okhttp'],
    ['PDFBox for Android', 'Apache-2.0', 'github.com/TomRoush/PdfBox-Android'],
    ['SDWebImage', 'MIT', 'github.com/SDWebImage/SDWebImage'],
  ] as const
).map(([name, license, address]) => ({ name, license, url: `https://${address}` }));
