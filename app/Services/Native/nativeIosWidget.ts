import { ExtensionStorage } from '@bacons/apple-targets';
import { Directory, File, Paths } from 'expo-file-system';

import { APP_GROUP_FILES, APP_GROUP_ID } from '@Constants/widgets';
import type { CellAlerts } from '@Types/alert';
import type { Forecast } from '@Types/forecast';
import type { TravelResponses } from '@Types/widget';
import { parseJson } from '@Utils/json';

import type { IosWidgetService } from '../WidgetService';

// The group's UserDefaults would put grid points into the cloud backup.
function getSharedDirectory(): Directory {
  const container = Paths.appleSharedContainers[APP_GROUP_ID];
  if (!container) throw new Error(`The app has no entitlement for App Group ${APP_GROUP_ID}`);
  const directory = new Directory(container, APP_GROUP_FILES.directory);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function readFile(fileName: string): string | null {
  const file = new File(getSharedDirectory(), fileName);
  return file.exists ? file.textSync() : null;
}

function retainFiles(fileNames: string[]): void {
  for (const entry of getSharedDirectory().list()) {
    if (!fileNames.includes(entry.name)) entry.delete();
  }
}

function readTravelResponses(): TravelResponses {
  const forecast = parseJson(readFile(APP_GROUP_FILES.travelForecast)) as Forecast | undefined;
  const alerts = parseJson(readFile(APP_GROUP_FILES.travelAlerts)) as CellAlerts | undefined;
  const state = parseJson(readFile(APP_GROUP_FILES.travelState)) as
    { isOutdated: boolean } | undefined;
  return { forecast: forecast ?? null, alerts, isOutdated: state?.isOutdated ?? false };
}

export function createIosWidget(): IosWidgetService {
  return {
    platform: 'ios',
    writeSnapshot: (snapshotText, retainedFileNames) => {
      if (readFile(APP_GROUP_FILES.snapshot) === snapshotText) return;
      new File(getSharedDirectory(), APP_GROUP_FILES.snapshot).writeSync(snapshotText);
      retainFiles([APP_GROUP_FILES.snapshot, ...retainedFileNames]);
      ExtensionStorage.reloadWidget();
    },
    readTravelResponses,
    clearData: async () => {
      retainFiles([]);
      ExtensionStorage.reloadWidget();
    },
  };
}
