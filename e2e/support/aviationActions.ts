import type { AppDriver } from './AppDriver';

export async function submitStationIds(app: AppDriver, text: string) {
  const field = app.page.getByRole('textbox', { name: 'Station IDs or airport name' });
  await field.fill(text);
  await field.press('Enter');
}

export async function openStations(app: AppDriver, text: string) {
  await app.launchApp({ link: 'aviation' });
  await submitStationIds(app, text);
}

export async function submitReportText(app: AppDriver, text: string) {
  await app.page.getByRole('textbox', { name: /^METAR/ }).fill(text);
  await app.pressControl('Decode report');
}

export async function submitRoute(app: AppDriver, stations: string, altitude = '5500') {
  await app.page.getByRole('textbox', { name: /^Airports/ }).fill(stations);
  await app.page.getByRole('textbox', { name: 'Cruise altitude' }).fill(altitude);
  await app.page.getByRole('textbox', { name: 'True airspeed' }).fill('115');
  await app.pressControl('Show the weather');
}

/** Index 1 is the next full hour, at which the sample squall line reaches KMKC. */
export async function selectDeparture(app: AppDriver, index: number) {
  await app.pressElement(app.page.getByRole('radio', { name: /finding/ }).nth(index));
}
