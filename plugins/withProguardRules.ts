import { appendFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const RULES = `
# Since Android Gradle plugin 9, a keep rule no longer implies the default constructor. WorkManager
# (at app start and in each widget update) and ML Kit call these constructors by reflection.
-keep class * extends androidx.room.RoomDatabase { <init>(); }
-keep class * extends androidx.work.InputMerger { <init>(); }
-keep class * implements com.google.firebase.components.ComponentRegistrar { <init>(); }

# PDFBox refers to an optional JPEG 2000 codec, and a missing class fails the build.
-dontwarn com.gemalto.jp2.**
`;

/** Adds the R8 rules that libraries lack. Only release builds are minified. */
const withProguardRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const path = join(modConfig.modRequest.platformProjectRoot, 'app/proguard-rules.pro');
      if (!readFileSync(path, 'utf8').includes(RULES)) appendFileSync(path, RULES);
      return modConfig;
    },
  ]);

export default withProguardRules;
