/** Compares the Swift source of the iOS extensions with the app's side of each shared rule. */

import { globSync, readFileSync } from 'node:fs';

import { UNIT_OPTIONS } from '@Constants/units';
import { SKY_GRADIENTS } from '@Constants/weatherColors';
import {
  APP_GROUP_FILES,
  APP_GROUP_ID,
  WIDGET_KINDS,
  WIDGET_WARNING_COLORS,
} from '@Constants/widgets';
import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import storageV1 from '@Dev/testing/storageV1.json';
import { createAndroidDevice, FIXED_WIDGET } from '@Dev/testing/widgetDevice';
import { i18n } from '@Locales/i18n';
import { formatCondition, getCondition } from '@Utils/Forecast/weatherConditions';

import openApi from '../../server/openapi.json';
import { buildSnapshot } from './snapshot';

const SOURCE = globSync('targets/**/*.swift')
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');

const SCALAR_PREDICATES = {
  Bool: (value) => typeof value === 'boolean',
  Date: (value) => /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/.test(value),
  Double: Number.isFinite,
  Int: Number.isInteger,
  String: (value) => typeof value === 'string',
};

function parseEnumCases(name) {
  return SOURCE.match(`enum ${name}: String, Decodable { case (.+) }`)?.[1].split(', ');
}

function parseStructFields(name) {
  const [body] = SOURCE.match(`struct ${name}: Decodable {[^]*?\n}`);
  return Object.fromEntries(
    [...body.matchAll(/^ {4}(?:let|var) (\w+): (\S+)$/gm)].map((match) => match.slice(1)),
  );
}

/** Returns the paths at which `value` differs from the Swift `type`. */
function listMismatches(value, type, path) {
  if (value === undefined || type === undefined) return [path];
  if (value === null) return type.endsWith('?') ? [] : [path];
  const name = type.replace('?', '');
  if (name.startsWith('[')) return listMismatches(value[0], name.slice(1, -1), `${path}[0]`);
  const isValid = SCALAR_PREDICATES[name]?.(value) ?? parseEnumCases(name)?.includes(value);
  if (isValid !== undefined) return isValid ? [] : [path];
  const fields = parseStructFields(name);
  return Object.keys({ ...fields, ...value }).flatMap((key) =>
    listMismatches(value[key], fields[key], `${path}.${key}`),
  );
}

it('declares exactly the fields of the snapshot', async () => {
  const device = createAndroidDevice(FIXED_WIDGET);
  device.http.stubRoute('/alerts', () => buildAlertsResponse([buildAlert()]));
  await device.runTask('WIDGET_UPDATE');

  const snapshot = buildSnapshot(device, true);

  expect(snapshot.places[0].forecast).not.toBeNull();
  expect(listMismatches(snapshot, 'Snapshot', 'snapshot')).toEqual([]);
  expect(SOURCE).toContain(`supportedVersion = ${snapshot.version}\n`);
});

it('declares optional each place field that the first snapshot lacks', () => {
  const [place] = storageV1.widgetSnapshot.places;

  const requiredFields = Object.entries(parseStructFields('SnapshotPlace'))
    .filter(([, type]) => !type.endsWith('?'))
    .map(([field]) => field);

  expect(Object.keys(place)).toEqual(expect.arrayContaining(requiredFields));
});

it.each(['isComplete', 'isInCoverageArea'])(
  'declares %s optional, which earlier version 1 snapshots lack',
  (field) => {
    expect(parseStructFields('CellAlerts')[field]).toBe('Bool?');
  },
);

it.each(['Forecast', 'CurrentObs', 'HourlyPoint', 'DailyPoint'])(
  'declares optional exactly the nullable API fields of %s',
  (name) => {
    const { properties } = openApi.components.schemas[name];

    for (const [field, type] of Object.entries(parseStructFields(name))) {
      expect([field, type.endsWith('?')]).toEqual([field, 'anyOf' in properties[field]]);
    }
  },
);

it.each([
  ['TemperatureUnit', UNIT_OPTIONS.temp],
  ['WindUnit', UNIT_OPTIONS.wind],
  ['HourCycle', UNIT_OPTIONS.time],
  ['WidgetKind', WIDGET_KINDS],
])('declares every case of %s', (name, expectedCases) => {
  expect(parseEnumCases(name)).toEqual(expectedCases);
});

it.each([
  APP_GROUP_ID,
  ...Object.values(APP_GROUP_FILES),
  'alerts_\\(gridName).json',
  i18n.t('widgets:warning.openPeriod'),
  ...['choosePlace', 'locationOff', 'waiting', 'expired', 'alertsUnchecked'].map((key) =>
    i18n.t(`widgets:states.${key}`),
  ),
  ...['long', 'short'].map((key) =>
    i18n.t(`widgets:states.alertsNotOffered.${key}`, { time: '\\(time)' }),
  ),
])('contains the string "%s"', (text) => {
  expect(SOURCE).toContain(`"${text}"`);
});

it('maps each weather code to the same name, icon and sky', () => {
  const cases = [...SOURCE.matchAll(/case ([\d, ]+): self\.init\((.+)\)/g)];
  const [, defaultArguments] = SOURCE.match(/default: self\.init\((.+)\)/);

  for (let code = 0; code < 100; code += 1) {
    const { icon, sky } = getCondition(code);
    const match = cases.find(([, codes]) => codes.split(', ').includes(String(code)));
    expect(match?.[2] ?? defaultArguments).toBe(
      `"${formatCondition(code)}", .${icon ?? 'unknown'}, .${sky}`,
    );
  }
});

it.each(Object.entries(SKY_GRADIENTS))('uses the same colors for the %s sky', (sky, gradients) => {
  for (const [phase, colors] of Object.entries(gradients)) {
    const hexValues = colors.join(', ').replaceAll('#', '0x');

    expect(SOURCE).toContain(`(.${sky}, .${phase}): return makeGradient(${hexValues})`);
  }
});

it.each(Object.values(WIDGET_WARNING_COLORS))('uses the warning color %s', (color) => {
  expect(SOURCE).toContain(color.replace('#', '0x'));
});
