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
