import { CodeGenerator, type ConfigPlugin, withMainApplication } from 'expo/config-plugins';

// The cache is cleared at each start, because its URLs show which areas were viewed.
const INSTALL_CACHE = `    kotlin.concurrent.thread {
      runCatching {
        val directory = java.io.File(cacheDir, "map-tiles")
        directory.deleteRecursively()
        android.net.http.HttpResponseCache.install(directory, 32L * 1024 * 1024)
      }
    }`;

/**
 * Enables the HTTP cache of `URLConnection`, which react-native-maps loads tiles with on Android,
 * so that a remounted map downloads no tile again.
 */
const withTileResponseCache: ConfigPlugin = (config) =>
  withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: INSTALL_CACHE,
      tag: 'tile-response-cache',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withTileResponseCache;
