/** Copies the app's privacy policy into `server/`, which is deployed without the app's files. */

import { writeFileSync } from 'node:fs';

import about from '@Locales/en/about.json';

const OUTPUT_PATH = 'server/echotop/privacy/policy.generated.json';

writeFileSync(OUTPUT_PATH, `${JSON.stringify(about.privacy, null, 2)}\n`);
